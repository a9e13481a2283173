import { randomUUID } from 'node:crypto'
import { CREDIT } from './driver.js'

/** The steps that tests of direct payments share. `record` and `reverse` give whole replies. */
export const driveDirectPayments = async (shop) => {
	const owner = await shop.staff()
	const clerk = await shop.clerk()

	const record = (order, fields, { as = clerk, key } = {}) =>
		as.call('POST', `/staff/orders/${order.id}/direct-payments`, {
			body: { amount: 16_000, channel: 'cash', reference: randomUUID(), ...fields },
			headers: key && { 'idempotency-key': key },
		})
	const reverse = (direct) =>
		owner.call('POST', `/staff/direct-payments/${direct.id}/reverse`, { body: { reason: 'Erreur' } })

	/** The operator's signed word that it took a payment, under that transaction id. */
	const confirm = ({ id, amount }, transactionId) =>
		shop.standIn.sendCallback('mtn', { reference: id, status: 'success', amount, currency: 'XOF', transactionId })

	const confirmedCredit = async () => {
		const buyer = await shop.signIn()
		const order = await buyer.buy(await shop.addProduct(), CREDIT)
		return { buyer, order, read: () => buyer.get(`/orders/${order.id}`) }
	}

	const findRefund = async (direct) =>
		(await owner.get('/staff/refunds')).items.find(({ directPaymentId }) => directPaymentId === direct.id)

	return { owner, clerk, record, reverse, confirm, confirmedCredit, findRefund }
}
