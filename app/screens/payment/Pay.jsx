import { RECENT_ORDER, useOrderQuery } from '../../api/ordersApi'
import { useOperatorsQuery } from '../../api/paymentsApi'
import { useI18n } from '../../hooks/useI18n'
import WaitingScreen from '../../ui/WaitingScreen'
import PayForm from './PayForm'

/** Pays an order that exists. It waits for the server's copy of the order: a cached row would hide a pending payment. */
const Pay = ({ route: { params } }) => {
	const { t } = useI18n()
	const order = useOrderQuery(params.orderId, RECENT_ORDER)
	const operators = useOperatorsQuery()
	const missing = [order, operators].find(({ data }) => !data)
	return missing ? (
		<WaitingScreen title={t('checkout.title')} query={missing} />
	) : (
		<PayForm order={order.data} operators={operators.data} wish={params} />
	)
}

export default Pay
