import { DAY, MINUTE } from '#rules'
import { Difference } from '../testing/facts.js'

// Who may have a new credit, worked out again from the written rules. It shares no logic with `rules/`.

/** The start of the day on which installment `number` is due. A short month ends a monthly one early. */
const findDueDay = ({ deliveredOn, frequency }, number) => {
	const start = new Date(deliveredOn)
	if (frequency === 'daily') return start.getTime() + number * DAY
	const dayInMonth = (months, day) => Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + months, day)
	return Math.min(dayInMonth(number, start.getUTCDate()), dayInMonth(number + 1, 0))
}

const isLate = (order, now) => {
	if (order.status !== 'delivered') return false
	const installment = Math.floor((order.creditTotal - order.downPayment) / order.count)
	const firstUnpaid = Math.min(order.count, Math.floor((order.paidTotal - order.downPayment) / installment) + 1)
	return now >= findDueDay(order, firstUnpaid) + DAY - MINUTE
}

/** The code with which the shop must refuse that credit order, or null if it must not. */
export const predictRefusal = async (world, buyer, request) => {
	const credits = await world.shop.db
		.selectFrom('orders')
		.select(['id', 'status', 'creditTotal', 'downPayment', 'paidTotal', 'frequency', 'count', 'deliveredOn'])
		.where('userId', '=', buyer.id)
		.where('status', '<>', 'cancelled')
		.whereRef('paidTotal', '<', 'creditTotal')
		.execute()
	const open = credits.filter(({ id }) => !world.facts.closings.has(id))
	const { creditWhileLate, creditCeiling } = world.settings
	if (!creditWhileLate && open.some((order) => isLate(order, world.clock.now()))) return 'credit_late'
	const owed = open.reduce((sum, order) => sum + order.creditTotal - Math.max(order.paidTotal, order.downPayment), 0)
	return owed + request.expectedTotal - request.downPayment > (buyer.ceiling ?? creditCeiling) ? 'credit_ceiling' : null
}

/** Fails the trial if the shop gave or refused credit against the prediction. Other refusals may come first. */
export const checkCreditDecision = (world, { status, body }, predicted) => {
	const code = status === 201 ? null : body.error.code
	if (code && !['credit_late', 'credit_ceiling'].includes(code)) return
	if (code !== predicted) throw new Difference(`A credit got ${code ?? 'accepted'}, not ${predicted ?? 'accepted'}`)
	if (code) world.count(`shop: ${code}`)
}
