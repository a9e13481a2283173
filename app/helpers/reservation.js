import { MINUTE, reservationEndOf, toEpochMs } from '@installment-shopping/rules'

/** How many more minutes an unpaid order holds its stock, the one under way included. 0 once it has lapsed. */
export const minutesReserved = (order, now) => {
	// Our copy of the shop's clock can be a few seconds behind a new order.
	const from = Math.max(now, toEpochMs(order.createdAt))
	return Math.max(0, Math.ceil((toEpochMs(reservationEndOf(order)) - from) / MINUTE))
}
