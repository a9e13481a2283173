import { failureText, formatDay, formatMoney } from '#rules'

const money = (amount) => formatMoney(amount, 'en')

export default {
	confirmed: ({ ref, amount }) => ['Order confirmed', `We received ${money(amount)} for ${ref}.`],
	preparing: ({ ref }) => ['Order being prepared', `We are preparing ${ref}.`],
	out_for_delivery: ({ ref }) => ['Order on its way', `${ref} is out for delivery.`],
	delivered: ({ ref, nextDueOn }) => [
		'Order delivered',
		`${ref} was delivered.${nextDueOn ? ` Your next installment is due on ${formatDay(nextDueOn, 'en')}.` : ''}`,
	],
	cancelled: ({ ref, reason, amount }) => [
		'Order cancelled',
		reason === 'unpaid'
			? `${ref} was not paid within 30 minutes.`
			: `${ref} was cancelled.${amount ? ` We will refund ${money(amount)}.` : ''}`,
	],
	payment_received: ({ ref, amount, balance }) => [
		'Payment received',
		`We received ${money(amount)} for ${ref}. ${balance ? `${money(balance)} remains.` : 'It is fully paid.'}`,
	],
	payment_failed: ({ ref, reason }) => ['Payment failed', `${ref}: ${failureText(reason, 'en')}`],
	refund_owed: ({ ref, amount }) => [
		'Refund coming',
		`${ref} did not need ${money(amount)} that you paid. We will refund it.`,
	],
	refund_sent: ({ ref, amount }) => ['Refund sent', `We sent back ${money(amount)} for ${ref}.`],
	written_off: ({ ref, amount }) => ['Credit completed', `We waived the last ${money(amount)} of ${ref}.`],
	reminder: ({ ref, amount, dueDate }) => [
		'Installment due',
		`${money(amount)} is due on ${formatDay(dueDate, 'en')} for ${ref}.`,
	],
	late: ({ ref, amount }) => [
		'Payment late',
		`${money(amount)} is late on ${ref}. Pay it when you can: there is no fee.`,
	],
	offer: ({ title }) => ['New offer', title],
}
