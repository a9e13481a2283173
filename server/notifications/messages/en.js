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
	credit_closed: ({ order, amount }) => [
		'Credit closed',
		`We have closed the credit for ${order}. You are no longer asked for the unpaid ${money(amount)}, and cannot buy on credit for now.`,
	],
	returned: ({ order, refund }) => [
		'Return accepted',
		`We took back ${order}. There is nothing more to pay.${refund ? ` We will refund ${money(refund)}.` : ''}`,
	],
	delivery_undone: ({ order, hadDates }) => [
		'Order not yet delivered',
		`${order} was marked delivered by mistake, and is still on its way.${hadDates ? ' Nothing is due until it arrives.' : ''}`,
	],
	direct_payment: ({ order, amount, balance }) => [
		'Payment recorded',
		`The shop recorded your payment of ${money(amount)} for ${order}. ${balance ? `${money(balance)} remains.` : 'It is fully paid.'}`,
	],
	direct_reversed: ({ order, amount, balance }) => [
		'Payment reversed',
		`A payment of ${money(amount)} was recorded by mistake for ${order}, and has been reversed. ${money(balance)} remains. If you did pay it, contact the shop.`,
	],
	refund_withdrawn: ({ order, amount }) => [
		'Payment reversed',
		`A payment of ${money(amount)} was recorded by mistake for ${order}, so it will not be refunded. If you did pay it, contact the shop.`,
	],
	direct_replaced: ({ order, amount }) => [
		'Payment counted once',
		`The operator has now confirmed the transfer that the shop recorded as ${money(amount)} for ${order}. Only the operator’s record counts.`,
	],
	phone_changed: ({ phone }) => [
		'Number changed',
		`Your account now uses ${formatPhone(phone)}. Your orders and payments are unchanged.`,
	],
	ceiling_changed: ({ ceiling }) => [
		'Credit limit changed',
		ceiling
			? `You can now owe up to ${money(ceiling)} on credit.`
			: 'You cannot buy on credit for now. Cash purchases and your open credits are not affected.',
	],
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
	sign_in: ({ code }) => `${code} is your Petit à Petit code. It expires in 5 minutes. Never share it.`,
	direct_payment: ({ ref, amount, balance }) =>
		`Petit à Petit: we received ${money(amount)} for ${ref}. Balance: ${money(balance)}. Your receipt is in the app.`,
	direct_reversed: ({ ref, amount, balance }) =>
		`Petit à Petit: a payment of ${money(amount)} recorded for ${ref} was reversed. Balance: ${money(balance)}. If you did pay it, contact the shop.`,
	refund_withdrawn: ({ ref, amount }) =>
		`Petit à Petit: a payment of ${money(amount)} recorded for ${ref} was reversed, and will not be refunded. If you did pay it, contact the shop.`,
	late: ({ amount, sellerPhone }) =>
		`Petit à Petit: a payment is late. Due today: ${money(amount)}. Pay in the app${sellerPhone ? ` or call ${formatPhone(sellerPhone)}` : ''}.`,
}
