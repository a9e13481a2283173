import { CREDIT } from '../../server/testing/driver.js'

/** The arguments of a demo whose clock starts where `setUpTrader` needs it. */
export const TRADER_DEMO = ['--now', '2027-03-12T09:00:00Z']

const FREEZER_PLAN = { ...CREDIT, frequency: 'daily', count: 180, downPayment: 105_250, expectedTotal: 231_250 }

/**
 * A buyer on the morning of 12 May with three credits: a daily one that is 3 days late (2,800 due), a monthly one that
 * is due today (16,000), and one that is not yet due. The last digits of `phone` decide what its payments do.
 */
export const setUpTrader = async (shop, phone) => {
	const buyer = await shop.signIn(phone, { fullName: 'Awa Koné' })
	const buyOn = async (day, name, terms) => {
		await shop.moveClock(`${day}T10:00:00Z`)
		const [product] = (await shop.get(`/products?q=${encodeURIComponent(name)}`)).items
		const { id } = await buyer.buy(product, terms)
		return shop.deliver(id)
	}
	const television = await buyOn('2027-03-12', 'Téléviseur 32 pouces', CREDIT)
	const freezer = await buyOn('2027-04-07', 'Congélateur coffre 200 litres', FREEZER_PLAN)
	await buyer.pay(television, { amount: 16_000 })
	await buyer.pay(freezer, { amount: 30 * 700 })
	const fridge = await buyOn('2027-05-01', 'Réfrigérateur 90 litres', CREDIT)
	await shop.moveClock('2027-05-08T18:00:00Z')
	await buyer.pay(freezer, { amount: 700, operator: 'orange', walletNumber: '0707110003' })
	await shop.moveClock('2027-05-12T09:00:00Z')
	return { buyer, television, freezer, fridge }
}
