import { useCurrentOrdersQuery } from '../../api/ordersApi'
import { useOperatorsQuery } from '../../api/paymentsApi'
import { useI18n } from '../../hooks/useI18n'
import { useOrder } from '../../hooks/useRecord'
import WaitingScreen from '../../ui/WaitingScreen'
import PayForm from './PayForm'

// No push says that another phone has started a payment, so orders older than a minute are read again.
const LAST_MINUTE = { refetchOnMountOrArgChange: 60 }

/** Pays an order that exists. It waits for the server's copy of the order: the disk's would hide a pending payment. */
const Pay = ({ route: { params } }) => {
	const { t } = useI18n()
	useCurrentOrdersQuery(undefined, LAST_MINUTE)
	const [order, query] = useOrder(params.orderId)
	const operators = useOperatorsQuery()
	if (order?.lastPayment === undefined) return <WaitingScreen title={t('payment.pay')} query={query} />
	if (!operators.data) return <WaitingScreen title={t('payment.pay')} query={operators} />
	return <PayForm order={order} operators={operators.data} params={params} />
}

export default Pay
