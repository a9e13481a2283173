// Redraws the README's screenshots from the web build: npm run screenshots
import { mkdir } from 'node:fs/promises'
import sharp from 'sharp'
import { after, HOUR } from '#rules'
import { startDemo } from '../server/testing/cliProcess.js'
import { driveShop } from '../server/testing/driver.js'
import { launchBrowser, openPhone } from './testing/browser.js'
import { buyerOn, openSignedIn } from './testing/buyer.js'

const FOLDER = 'docs/screenshots'
const ANIMATION_TIME = 1000

const [browser, demo] = await Promise.all([launchBrowser(), startDemo()])
try {
	const shop = driveShop(demo.url)
	// The stand-in operator leaves this wallet's payments pending.
	const buyer = await shop.signIn('+2250700000003')
	await buyer.address()
	const page = await openPhone(browser, {
		locale: 'fr-FR',
		colorScheme: 'dark',
		viewport: { width: 360, height: 820 },
		deviceScaleFactor: 1.5,
	})
	const { tap, fill, see } = buyerOn(page)

	await mkdir(FOLDER, { recursive: true })
	const shoot = async (name, colorScheme) => {
		await page.emulateMedia({ colorScheme })
		await page.waitForTimeout(ANIMATION_TIME)
		await sharp(await page.screenshot())
			.png({ palette: true })
			.toFile(`${FOLDER}/${name}.png`)
	}

	await openSignedIn(page, demo.url, buyer)
	await see('Téléviseur 32 pouces')
	await shoot('home', 'light')
	await tap(/^Téléviseur 32 pouces/)
	await tap('Acheter à crédit')
	await fill('Acompte', '25000')
	await page.getByText('Votre crédit').click()
	await shoot('simulator', 'dark')
	await tap('Continuer')
	await shoot('checkout', 'light')
	await tap('Payer 25 000 FCFA')
	await see('Confirmez sur votre téléphone')
	await shoot('payment', 'dark')

	const [{ id }] = (await buyer.get('/orders')).items
	await shop.decide((await buyer.get(`/orders/${id}`)).payments[0].id)
	await shop.deliver(id)
	const { installments } = await buyer.pay({ id }, { amount: 20_000 })
	await shop.moveClock(after(installments[0].dueDate, 9 * HOUR))
	await page.goto(`${demo.url}/app/orders/${id}`)
	await see('45 000 payés sur 120 000')
	await shoot('order', 'dark')
} finally {
	await Promise.all([browser.close(), demo.stop()])
}
