import { sortByUrgency, summarizeDebts } from '@installment-shopping/rules'
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { itemsOf } from '../../api/baseApi'
import { useCurrentOrdersQuery, usePastOrdersInfiniteQuery } from '../../api/ordersApi'
import { useI18n } from '../../hooks/useI18n'
import { useNow } from '../../hooks/useNow'
import { ROUTES } from '../../routes'
import { SPACE } from '../../theme'
import Choices from '../../ui/Choices'
import EmptyState from '../../ui/EmptyState'
import Fact from '../../ui/Fact'
import PagedList from '../../ui/PagedList'
import Screen from '../../ui/Screen'
import { OrdersSkeleton } from '../../ui/Skeletons'
import OrderCard from './OrderCard'

const SCOPES = ['current', 'history']

/** The buyer's orders. Current puts what needs action first, under the total still owed. */
const Orders = ({ navigation }) => {
	const { t, money } = useI18n()
	const now = useNow()
	const [scope, setScope] = useState('current')
	const current = useCurrentOrdersQuery()
	const past = usePastOrdersInfiniteQuery()
	const isCurrent = scope === 'current'
	const query = isCurrent ? current : past
	const { refetch } = query

	// A tab stays mounted, so coming back to it is the moment to refresh.
	useFocusEffect(
		useCallback(() => {
			refetch()
		}, [refetch]),
	)

	const currentOrders = sortByUrgency(current.data ?? [], now)
	// A reversed payment or an undone delivery can bring an order back to Current.
	const pastOrders = itemsOf(past.data).filter(({ id }) => !currentOrders.some((order) => order.id === id))
	const { balance } = summarizeDebts(currentOrders, now)
	const total = (
		<View style={styles.total}>
			<Fact label={t('orders.totalOwed')} value={money(balance)} />
		</View>
	)
	const emptyState =
		isCurrent && pastOrders.length > 0
			? {
					title: t('orders.noneCurrent'),
					text: t('orders.noneCurrentHint'),
					action: { title: t('orders.seeHistory'), onPress: () => setScope('history') },
				}
			: {
					title: t('orders.empty'),
					text: t(`orders.emptyHint.${scope}`),
					action: { title: t('orders.browse'), onPress: () => navigation.navigate(ROUTES.HOME) },
				}

	return (
		<Screen title={t('common.tabs.Orders')} leave={null} scroll={false}>
			<View style={styles.scopes}>
				<Choices
					options={SCOPES.map((value) => ({ value, title: t(`orders.scopes.${value}`) }))}
					value={scope}
					onChange={setScope}
				/>
			</View>
			<PagedList
				key={scope}
				query={query}
				items={isCurrent ? currentOrders : pastOrders}
				skeleton={<OrdersSkeleton />}
				ListHeaderComponent={isCurrent && balance > 0 ? total : null}
				renderItem={({ item }) => (
					<OrderCard order={item} now={now} onPress={() => navigation.navigate(ROUTES.ORDER, { orderId: item.id })} />
				)}
				empty={<EmptyState icon="receipt" {...emptyState} />}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({
	scopes: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.block },
	total: { paddingBottom: SPACE.block },
})

export default Orders
