// Redraws the README's screenshots from the web build: npm run screenshots
import { mkdir } from 'node:fs/promises'
import sharp from 'sharp'
import { startDemo } from '../server/testing/cliProcess.js'
import { driveShop } from '../server/testing/driver.js'
import { launchBrowser, openPhone } from './testing/browser.js'
import { buyerOn, openSignedIn } from './testing/buyer.js'
import { setUpTrader, TRADER_DEMO } from './testing/trader.js'

const FOLDER = 'docs/screenshots'
const ANIMATION_TIME = 1500

const openScreens = async (browser, shop, buyer) => {
	const page = await openPhone(browser, {
		locale: 'fr-FR',
		viewport: { width: 360, height: 820 },
		deviceScaleFactor: 1.5,
	})
	await openSignedIn(page, shop.url, buyer)
	const shoot = async (name, colorScheme) => {
		await page.emulateMedia({ colorScheme })
		await page.waitForTimeout(ANIMATION_TIME)
		await sharp(await page.screenshot())
			.png({ palette: true })
			.toFile(`${FOLDER}/${name}.png`)
	}
	return { ...buyerOn(page), page, shoot }
}

const shootRepaying = async (browser, shop) => {
	const { buyer } = await setUpTrader(shop, '+2250707112233')
	await buyer.post('/notifications/read', {})
	const { page, tap, see, shoot } = await openScreens(browser, shop, buyer)
	await see('À payer aujourd’hui')
	await shoot('home', 'light')
	await tap(/^2\s800\sFCFA Congélateur/)
	await see('Reçu')
	await shoot('order', 'dark')
	await tap(/^Me mettre à jour/)
	await see('Il restera')
	await shoot('pay', 'light')
	await tap('Payer 2 800 FCFA')
	await tap('Voir le reçu')
	await see('Reste après ce paiement')
	await page.getByText(/Merci/).waitFor({ state: 'hidden' })
	await shoot('receipt', 'light')
}

const shootBuying = async (browser, shop) => {
	// The stand-in operator leaves this wallet's payments pending.
	const buyer = await shop.signIn('+2250700000003')
	await buyer.address()
	const { page, tap, fill, see, shoot } = await openScreens(browser, shop, buyer)
	await tap(/^Téléviseur 32 pouces/)
	await tap('Acheter à crédit')
	await fill('Acompte', '25000')
	await page.getByText('Votre crédit').click()
	await shoot('simulator', 'dark')
	await tap('Continuer')
	await see('Payer 25 000 FCFA')
	await shoot('checkout', 'light')
	await tap('Payer 25 000 FCFA')
	await see('Confirmez sur votre téléphone')
	await shoot('payment', 'dark')
}

const [browser, demo] = await Promise.all([launchBrowser(), startDemo({ args: TRADER_DEMO })])
try {
	await mkdir(FOLDER, { recursive: true })
	const shop = driveShop(demo.url)
	const seller = { sellerName: 'Petit à Petit', sellerAddress: 'Treichville, Abidjan', sellerPhone: '2700000000' }
	await (await shop.staff()).patch('/staff/settings', seller)
	await shootRepaying(browser, shop)
	await shootBuying(browser, shop)
} finally {
	await Promise.all([browser.close(), demo.stop()])
}
