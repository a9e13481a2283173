import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { dirname, relative } from 'node:path'
import { test } from 'node:test'
import { ESLint } from 'eslint'

const eslint = new ESLint({ cwd: import.meta.dirname })

// Top layer first. Each is a real file, since the rule passes over an import that it cannot resolve.
const LAYERS = {
	'the server': [
		['server/demo/shop.js'],
		['server/staff/accounts.js', 'server/jobs/schedule.js', 'server/accounts/signIn.js'],
		['server/payments/reports.js'],
		['server/orders/place.js'],
		['server/ledger/audit.js', 'server/catalog/offers.js', 'server/notifications/notify.js', 'server/chat/messages.js'],
		['server/db/migrate.js', 'server/http/refusal.js'],
	],
	'the app’s views': [['app/screens/home/Home.jsx'], ['app/ui/atoms/Button.jsx'], ['app/theme/tokens.js']],
	'the app’s data': [['app/screens/home/Home.jsx'], ['app/store/index.js'], ['app/api/client.js']],
}
const PARTS = ['app/App.jsx', 'console/App.jsx', 'server/app.js']

const refusedOf = async (file, specifiers) => {
	const text = specifiers.map((specifier) => `import '${specifier}'\n`).join('')
	const [{ messages }] = await eslint.lintText(text, { filePath: file })
	assert.deepEqual(
		messages.filter(({ fatal }) => fatal),
		[],
	)
	const lines = messages.filter(({ ruleId }) => ruleId?.includes('no-restricted')).map(({ line }) => line)
	return specifiers.filter((specifier, index) => lines.includes(index + 1))
}

const check = async (file, { refused = [], allowed = [] }) => {
	const specifierOf = (target) => {
		assert.ok(existsSync(`${import.meta.dirname}/${target}`), `${target} has moved`)
		return relative(dirname(file), target).replace(/^(?!\.)/, './')
	}
	assert.deepEqual(await refusedOf(file, [...refused, ...allowed].map(specifierOf)), refused.map(specifierOf), file)
}

for (const [name, layers] of Object.entries(LAYERS)) {
	test(`imports run only downward in ${name}`, async () => {
		for (const [position, layer] of layers.entries()) {
			const refused = layers.slice(0, position).flat()
			const allowed = layers.slice(position + 1).flat()
			for (const file of layer) await check(file, { refused, allowed })
		}
	})
}

test('the app, the console and the server meet only through the rules, which import none of them', async () => {
	for (const file of PARTS) {
		await check(file, { refused: PARTS.filter((other) => other !== file), allowed: ['rules/index.js'] })
	}
	await check('rules/money.js', { refused: PARTS, allowed: ['rules/limits.js'] })
})

test('a package’s name is no way round, and the rules do no I/O', async () => {
	const workspaces = ['@installment-shopping/app/App.jsx', '@installment-shopping/console/App.jsx']
	assert.deepEqual(await refusedOf('server/app.js', [...workspaces, '#rules']), workspaces)
	assert.deepEqual(await refusedOf('rules/money.js', ['node:fs', 'fs', 'pg', 'joi']), ['node:fs', 'fs', 'pg'])
})

test('the rules read no clock', async () => {
	const text = 'export const moments = [new Date(0),\nnew Date(),\nDate.now()]\n'
	const [{ messages }] = await eslint.lintText(text, { filePath: 'rules/dates.js' })
	assert.deepEqual(
		messages.map(({ line }) => line),
		[2, 3],
	)
})

test('operators import no domain', () =>
	check('server/operators/wave.js', { refused: LAYERS['the server'].flat(), allowed: ['server/operators/http.js'] }))

test('only the command line and tests import the demo', async () => {
	const demo = ['server/demo/shop.js']
	for (const file of ['server/app.js', 'server/commands/serve.js', 'server/sms/kannel.js']) {
		await check(file, { refused: demo })
	}
	for (const file of ['server/cli.js', 'server/app.test.js', 'server/testing/testShop.js']) {
		await check(file, { allowed: demo })
	}
})

test('a domain’s logic does not import its routes', async () => {
	await check('server/orders/place.js', { refused: ['server/orders/routes.js'] })
	await check('server/staff/moneyLists.js', { refused: ['server/staff/moneyRoutes.js'] })
	await check('server/staff/routes.js', { allowed: ['server/staff/moneyRoutes.js', 'server/staff/moneyLists.js'] })
})
