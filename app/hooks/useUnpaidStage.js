import { pendingPaymentOf } from '../helpers/pendingPayment'
import { minutesReserved } from '../helpers/reservation'
import { useIsOnline } from './useIsOnline'

/**
 * Where an order that awaits its first payment stands, or null for any other order:
 * `unknown` (a payment may have started since this copy was read), `pending`, `waiting` (its 30 minutes are over, but
 * the operator has not answered), `lapsed` or `reserved`.
 */
export const useUnpaidStage = (order, now) => {
	const isOnline = useIsOnline()
	if (order.status !== 'awaiting_payment') return null
	const isReserved = minutesReserved(order, now) > 0
	if (pendingPaymentOf(order)) return isReserved ? 'pending' : 'waiting'
	if (!isOnline || order.lastPayment === undefined) return 'unknown'
	return isReserved ? 'reserved' : 'lapsed'
}
