import { StyleSheet } from 'react-native'
import { useOrderPaymentsInfiniteQuery } from '../../api/ordersApi'
import { useI18n } from '../../hooks/useI18n'
import { SPACE } from '../../theme'
import EmptyState from '../../ui/EmptyState'
import PagedList from '../../ui/PagedList'
import Screen from '../../ui/Screen'
import PaymentRow from './PaymentRow'

/** Every payment of an order, newest first. */
const OrderPayments = ({ route }) => {
	const { t } = useI18n()
	const payments = useOrderPaymentsInfiniteQuery(route.params.orderId)
	return (
		<Screen title={t('orders.payments.title')} scroll={false}>
			<PagedList
				query={payments}
				renderItem={({ item }) => <PaymentRow payment={item} style={styles.row} />}
				empty={<EmptyState icon="wallet" title={t('orders.payments.none')} />}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.sm } })

export default OrderPayments
