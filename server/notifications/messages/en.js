import { failureText, formatDay, formatMoney, formatPhone } from '#rules'

const money = (amount) => formatMoney(amount, 'en')

export default {
	confirmed: ({ order, amount }) => ['Order confirmed', `We received ${money(amount)} for ${order}.`],
	preparing: ({ order }) => ['Order being prepared', `We are preparing ${order}.`],
	out_for_delivery: ({ order }) => ['Order on its way', `${order} is out for delivery.`],
	delivered: ({ order, nextDueOn }) => [
		'Order delivered',
		`${order} was delivered.${nextDueOn ? ` Your next installment is due on ${formatDay(nextDueOn, 'en')}.` : ''}`,
	],
	cancelled: ({ order, reason, amount }) => [
		'Order cancelled',
		reason === 'unpaid'
			? `${order} was not paid within 30 minutes.`
			: `${order} was cancelled.${amount ? ` We will refund ${money(amount)}.` : ''}`,
	],
	payment_received: ({ order, amount, balance }) => [
		'Payment received',
		`We received ${money(amount)} for ${order}. ${balance ? `${money(balance)} remains.` : 'It is fully paid.'}`,
	],
	payment_failed: ({ order, reason }) => ['Payment failed', `${order}: ${failureText(reason, 'en')}`],
	refund_owed: ({ order, amount }) => [
		'Refund coming',
		`${order} did not need ${money(amount)} that you paid. We will refund it.`,
	],
	refund_sent: ({ order, amount }) => ['Refund sent', `We sent back ${money(amount)} for ${order}.`],
	written_off: ({ order, amount }) => ['Credit completed', `We waived the last ${money(amount)} of ${order}.`],
	reminder: ({ order, amount, dueDate }) => [
		'Installment due',
		`${money(amount)} is due on ${formatDay(dueDate, 'en')} for ${order}.`,
	],
	late: ({ order, amount }) => [
		'Payment late',
		`${money(amount)} is late on ${order}. Pay it when you can: there is no fee.`,
	],
	chat: () => ['Message from the shop', 'We have written to you. Open Chat to read it.'],
	offer: ({ title }) => ['New offer', title],
}

// Each fits one SMS: 160 characters of the 7-bit alphabet, which has à, but no curly apostrophe.
export const smsTexts = {
	late: ({ amount, sellerPhone }) =>
		`Petit à Petit: a payment is late. Due today: ${money(amount)}. Pay in the app${sellerPhone ? ` or call ${formatPhone(sellerPhone)}` : ''}.`,
}
