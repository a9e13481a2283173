import { StyleSheet } from 'react-native'
import { itemsOf } from '../../api/baseApi'
import { useOrderPaymentsInfiniteQuery } from '../../api/ordersApi'
import { useI18n } from '../../hooks/useI18n'
import { useNow } from '../../hooks/useNow'
import { SPACE } from '../../theme'
import EmptyState from '../../ui/EmptyState'
import PagedList from '../../ui/PagedList'
import Screen from '../../ui/Screen'
import PaymentRow, { mergePayments } from './PaymentRow'

/** Two paged queries as one, for `PagedList`. */
const joinQueries = (queries) => ({
	currentData: queries.every(({ currentData }) => currentData),
	error: queries.find(({ error }) => error)?.error,
	isFetching: queries.some(({ isFetching }) => isFetching),
	isFetchingNextPage: queries.some(({ isFetchingNextPage }) => isFetchingNextPage),
	hasNextPage: queries.some(({ hasNextPage }) => hasNextPage),
	fetchNextPage: () => queries.forEach((query) => query.hasNextPage && query.fetchNextPage()),
	refetch: () => Promise.all(queries.map((query) => query.refetch())),
})

// A list with more pages may still bring rows that come before this one, so such a row waits.
const isInOrder = (payment, queries) =>
	queries.every(
		({ hasNextPage, currentData }) => !hasNextPage || payment.createdAt >= itemsOf(currentData).at(-1).createdAt,
	)

/** Every payment of an order, made in the app or at the shop, newest first. */
const OrderPayments = ({ route: { params } }) => {
	const { t } = useI18n()
	const now = useNow()
	const inApp = useOrderPaymentsInfiniteQuery({ id: params.orderId, list: 'payments' })
	const direct = useOrderPaymentsInfiniteQuery({ id: params.orderId, list: 'direct-payments' })
	const query = joinQueries([inApp, direct])
	const loaded = query.currentData ? mergePayments(itemsOf(inApp.currentData), itemsOf(direct.currentData)) : []
	const payments = loaded.filter((payment) => isInOrder(payment, [inApp, direct]))
	return (
		<Screen title={t('orders.payments.title')} scroll={false}>
			<PagedList
				query={query}
				items={payments}
				renderItem={({ item }) => <PaymentRow payment={item} now={now} style={styles.row} />}
				empty={<EmptyState icon="wallet" title={t('orders.payments.none')} />}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.sm } })

export default OrderPayments
