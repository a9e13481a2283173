import { nextPaymentOf, walletSchema } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useDispatch, useStore } from 'react-redux'
import { baseApi } from '../../api/baseApi'
import { isRefusal } from '../../api/client'
import { readProductOrders } from '../../api/purchasesApi'
import { useForm } from '../../hooks/useForm'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import { selectShopTime } from '../../store/settings'
import { useOnePayment } from '../payment/useOnePayment'
import { useWalletDefaults } from '../payment/useWalletDefaults'
import { goesToAddress, reviewOrders } from './earlierOrders'
import { leavePurchase } from './purchase'
import { useOneOrder } from './useOneOrder'

/**
 * The checkout's form and its calls: read the buyer's orders, get the order, start its first payment.
 * `earlierPurchase` is one that the buyer must hear of first, until they choose to `buyAnother`.
 */
export const useCheckout = ({ purchase, earlier, operators, retryOperator }) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	const dispatch = useDispatch()
	const store = useStore()
	const getOrder = useOneOrder()
	const pay = useOnePayment((paymentId) => leavePurchase(navigation, ROUTES.PAYMENT, { paymentId }))
	const [acknowledgedIds, setAcknowledgedIds] = useState([])
	const findUnacknowledged = (purchases) => purchases.find(({ order }) => !acknowledgedIds.includes(order.id))

	const buy = async (wallet) => {
		const { attempt } = earlier
		const orders = await dispatch(readProductOrders(purchase.product.id))
		const now = selectShopTime(store.getState())
		const { purchases, unpaid } = reviewOrders(orders, attempt, now)
		// The screen now shows that purchase.
		if (findUnacknowledged(purchases)) return

		const order = await getOrder(purchase, { attempt, unpaid, now })
		// The address was edited on another phone while this one showed it.
		if (!goesToAddress(order, purchase.address)) throw { status: 409, message: t('checkout.addressChanged') }
		await pay(order, { ...wallet, ...nextPaymentOf(order) })
	}

	const onSubmit = (wallet) =>
		buy(wallet).catch((error) => {
			// A refusal means that something on show is out of date. After silence, the order may have moved on.
			dispatch(
				baseApi.util.invalidateTags(isRefusal(error) ? ['Address', 'Product', 'OrderSummary'] : ['OrderSummary']),
			)
			throw error
		})

	const form = useForm({ schema: walletSchema, initialValues: useWalletDefaults(operators, retryOperator), onSubmit })
	return {
		form,
		earlierPurchase: form.isSubmitting ? undefined : findUnacknowledged(earlier.purchases),
		buyAnother: () => setAcknowledgedIds(earlier.purchases.map(({ order }) => order.id)),
	}
}
