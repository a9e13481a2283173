import { walletSchema } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { toast } from 'sonner-native'
import { useCurrentOrdersQuery } from '../../api/ordersApi'
import { pendingPaymentOf } from '../../helpers/pendingPayment'
import { useForm } from '../../hooks/useForm'
import { useNow } from '../../hooks/useNow'
import { ROUTES } from '../../routes'
import { useOnePayment } from '../payment/useOnePayment'
import { useWalletDefaults } from '../payment/useWalletDefaults'
import { priceOf, unpaidOrdersOf } from './purchase'
import { useOneOrder } from './useOneOrder'

const ORDER_HAS_MOVED_ON = ['order_cancelled', 'order_expired', 'nothing_owed', 'wrong_payment_kind']

/** The checkout's form and its two calls: the order, then its first payment. */
export const useCheckout = (chosen, operators) => {
	const navigation = useNavigation()
	const { data: orders = [] } = useCurrentOrdersQuery()
	const unpaidOrders = unpaidOrdersOf(orders, chosen.product.id, useNow())
	const { held, orderFor } = useOneOrder(unpaidOrders)
	const purchase = held?.purchase ?? chosen

	// The way back must not lead to a checkout that is already done.
	const leaveFor = (name, params) =>
		navigation.reset({ index: 1, routes: [navigation.getState().routes[0], { name, params }] })
	const showPayment = (paymentId) => leaveFor(ROUTES.PAYMENT, { paymentId })
	const pay = useOnePayment(showPayment)

	const confirm = async (wallet) => {
		const order = await orderFor(purchase)
		const pending = pendingPaymentOf(order)
		if (pending) return showPayment(pending.id)
		const kind = order.mode === 'cash' ? 'cash_full' : 'down_payment'
		const amount = priceOf(purchase.product, purchase.choices).dueNow
		return pay(order, { ...wallet, kind, amount }).catch((error) => {
			if (!ORDER_HAS_MOVED_ON.includes(error.code)) throw error
			toast.info(error.message)
			leaveFor(ROUTES.ORDER, { orderId: order.id })
		})
	}

	const form = useForm({ schema: walletSchema, initialValues: useWalletDefaults(operators), onSubmit: confirm })
	return { form, purchase, held, unpaidOrder: unpaidOrders[0] }
}
