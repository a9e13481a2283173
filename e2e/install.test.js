import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join, resolve } from 'node:path'
import { after, before, describe, test } from 'node:test'
import { promisify } from 'node:util'
import { spawnCli, startDemo } from '../server/testing/cliProcess.js'
import { driveShop } from '../server/testing/driver.js'
import { launchBrowser, openPage } from './testing/browser.js'
import { staffOn, watchTraffic } from './testing/staff.js'

const execute = promisify(execFile)

describe('the packed shop', () => {
	let folder, cli
	before(async () => {
		folder = await mkdtemp(join(tmpdir(), 'shop-pack-'))
		await execute('npm', ['pack', '--ignore-scripts', '--pack-destination', folder])
		const { name, version, bin, dependencies } = JSON.parse(await readFile('package.json', 'utf8'))
		await execute('tar', ['-xzf', `${name}-${version}.tgz`], { cwd: folder })
		// Only what it declares, so that an import of a development package or a workspace fails as it would installed.
		for (const dependency of Object.keys(dependencies)) {
			const link = join(folder, 'node_modules', dependency)
			await mkdir(dirname(link), { recursive: true })
			await symlink(resolve('node_modules', dependency), link)
		}
		cli = join(folder, 'package', bin[name])
	})
	after(() => rm(folder, { recursive: true, force: true }))

	test('runs the demo with its page, app and console, then audits a purchase', async (t) => {
		const demo = await startDemo({ cli, data: join(folder, 'data') })
		t.after(demo.stop)
		const browser = await launchBrowser()
		t.after(() => browser.close())
		const shop = driveShop(demo.url)
		assert.equal((await shop.call('GET', '/health')).status, 200)
		for (const site of ['app', 'console']) {
			// Only a file that the build compressed has a known length.
			const { headers } = await shop.call('GET', `/${site}/`, { headers: { 'accept-encoding': 'br' } })
			assert.deepEqual([headers.get('content-encoding'), headers.has('content-length')], ['br', true])
		}
		const order = await (await shop.signIn()).buy((await shop.get('/products')).items[0])

		const page = await openPage(browser)
		const traffic = watchTraffic(page)
		const staff = staffOn(page, demo.url)
		await page.goto(demo.url)
		await staff.see(/^Confirmed/)
		await page.frameLocator('iframe').getByRole('textbox').first().waitFor()
		await staff.open('/login')
		await staff.press('Entrer dans la démo')
		await page.getByRole('menuitem', { name: /^Commandes/ }).click()
		await staff.row(order.ref).waitFor()
		assert.deepEqual([page.errors, traffic.complaints], [[], []])

		await demo.halt()
		assert.match((await spawnCli(['audit', '--data', demo.data], { cli }).finished).output, /The books are clean/)
	})

	test('loads all of `serve` and `staff`, which then ask for what they lack', async () => {
		assert.match((await spawnCli(['serve'], { cli }).finished).output, /DATABASE_URL is missing/)
		assert.match((await spawnCli(['staff'], { cli }).finished).output, /staff add NAME/)
	})
})
