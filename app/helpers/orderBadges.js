import { debtOf, isBilling, isConfirmed } from '@installment-shopping/rules'

const STATUS_TONES = { awaiting_payment: 'warning', delivered: 'success', cancelled: 'muted' }

/** An order's status in words. One that is newer than this app is called unknown, not guessed at. */
export const nameStatus = (status, t) => t([`orders.status.${status}`, 'orders.unknownStatus'])

/** The badge of what is due now on a credit, or null when nothing is. */
export const chooseDueBadge = (order, now, t) => {
	const { dueNow, daysLate } = debtOf(order, now)
	if (daysLate > 0) return { title: t('orders.daysLate', { count: daysLate }), tone: 'danger' }
	return dueNow > 0 ? { title: t('orders.dueToday'), tone: 'warning' } : null
}

/** The one badge that says most about an order: how it ended, what is due, or else where it is. */
export const chooseOrderBadge = (order, now, t) => {
	if (order.status === 'delivered' && (order.closedAs || order.writtenOff > 0)) {
		return { title: t([`orders.closedAs.${order.closedAs}`, 'orders.closedAs.written_off']), tone: 'muted' }
	}
	const isRepaying = order.mode === 'credit' && isConfirmed(order) && order.deliveredOn
	const restingBadge = isRepaying
		? { title: t(isBilling(order) ? 'orders.credit.active' : 'orders.credit.completed'), tone: 'success' }
		: { title: nameStatus(order.status, t), tone: STATUS_TONES[order.status] ?? 'accent' }
	return chooseDueBadge(order, now, t) ?? restingBadge
}
