import { after, DAY, HOUR } from '@installment-shopping/rules'
import { within } from '@testing-library/react-native'
import { CREDIT } from '../../server/testing/driver.js'
import { fill, openApp, see, tap } from './phone'

/** The stand-in operator decides by a wallet's last digits. These are Orange numbers. */
export const WALLETS = { succeeds: '07 11 22 00 01', lacksFunds: '07 11 22 00 02', staysPending: '07 11 22 00 03' }

let buyers = 10

/** A new buyer whose own number is an Orange wallet that pays. */
const newBuyer = (shop, profile) => shop.signIn(`+2250755${buyers++}0001`, profile)

/** A new product, and a new buyer with an address who has it open in the app. */
export const openProduct = async (shop, fields, profile) => {
	const [product, buyer] = await Promise.all([shop.addProduct(fields), newBuyer(shop, profile)])
	await buyer.address()
	return { product, buyer, ...(await openApp({ session: buyer, link: `products/${product.id}` })) }
}

/** The label of the wallet field, which names the chosen operator. */
export const WALLET_LABEL = /(Money|MoMo|Wave) number$/

/** Replaces the wallet number. */
export const fillWallet = (text) => fill(WALLET_LABEL, text)

/** A new buyer and product, taken on to a cash checkout with that wallet typed in. */
export const openCheckout = async (shop, wallet, fields) => {
	const opened = await openProduct(shop, fields)
	await tap('Buy cash')
	await fillWallet(wallet)
	return opened
}

/** A new buyer with a delivered credit: 120,000 in all, by default 24,000 down and 6 × 16,000. */
export const deliveredCredit = async (shop, terms) => {
	const [product, buyer] = await Promise.all([shop.addProduct({ minDownPct: 15 }), newBuyer(shop)])
	const { id } = await buyer.buy(product, { ...CREDIT, ...terms })
	await shop.deliver(id)
	return { buyer, order: await buyer.get(`/orders/${id}`) }
}

/** The terms of 30 × 3,200, one a day. */
export const DAILY = { frequency: 'daily', count: 30 }

/** Moves the shop's clock to 09:00, so many days after an order's delivery. */
export const moveToDay = (shop, order, days) => shop.moveClock(after(order.deliveredOn, days * DAY + 9 * HOUR))

/** Opens the app on an order. */
export const openOrder = (buyer, order) => openApp({ session: buyer, link: `orders/${order.id}` })

/** The buyer's one order, with its payments. Fails if there is any other number of them. */
export const onlyOrderOf = async (buyer) => {
	const { items } = await buyer.get('/orders')
	expect(items).toHaveLength(1)
	return buyer.get(`/orders/${items[0].id}`)
}

/** The queries of the row that holds a text: an installment, a payment, or a label and its value. */
export const rowOf = async (text) => {
	let node = await see(text)
	while (!(node.type === 'View' && node.props.accessible)) node = node.parent
	return within(node)
}
