import { MINUTE, reservationEndOf, timeOf } from '@installment-shopping/rules'

/** How many more minutes an unpaid order holds its stock, the one under way included. 0 once it has lapsed. */
export const minutesReserved = (order, now) => Math.max(0, Math.ceil((timeOf(reservationEndOf(order)) - now) / MINUTE))
