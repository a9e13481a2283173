import { creditStatusOf } from '@installment-shopping/rules'

const STATUS_TONES = { awaiting_payment: 'warning', delivered: 'success', cancelled: 'muted' }
const CREDIT_TONES = { active: 'success', late: 'danger', completed: 'success' }

/** The badge of an order's status. */
export const statusBadgeOf = ({ status }, t) => ({
	title: t(`orders.status.${status}`),
	tone: STATUS_TONES[status] ?? 'accent',
})

/** The badge of its credit as it stands at that moment, or null where there is none. */
export const creditBadgeOf = (order, now, t) => {
	const status = creditStatusOf(order, now)
	return status && { title: t(`orders.credit.${status}`), tone: CREDIT_TONES[status] }
}
