import { findPaymentProblem } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { isAwaitingApproval, pendingPaymentOf } from '../../helpers/pendingPayment'
import { ROUTES } from '../../routes'
import { leavesTimeToApprove } from '../checkout/earlierOrders'
import { toCheckoutParams } from '../checkout/purchase'
import { hasLapsed } from './stage'

/**
 * Gives `payAgain(operator)`, or null while the order cannot take another payment. The operator 'other' leaves the
 * choice to the buyer.
 */
export const usePayAgain = ({ payment, order, now }) => {
	const navigation = useNavigation()
	if (!order || findPaymentProblem(order, payment) || hasLapsed(order, now) || isAwaitingApproval(payment, now)) {
		return null
	}
	// Checkout replaces an order that would be cancelled before the buyer can approve.
	if (order.status === 'awaiting_payment' && !leavesTimeToApprove(order, now) && !pendingPaymentOf(order)) {
		return (operator) => navigation.replace(ROUTES.CHECKOUT, { ...toCheckoutParams(order), operator })
	}
	const { orderId, amount } = payment
	return (operator) => navigation.replace(ROUTES.PAY, { orderId, amount, operator })
}
