import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCurrentOrdersQuery, usePastOrdersInfiniteQuery } from '../../api/ordersApi'
import { useNow } from '../../hooks/useNow'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import { SPACE } from '../../theme'
import Choices from '../../ui/Choices'
import EmptyState from '../../ui/EmptyState'
import PagedList from '../../ui/PagedList'
import Screen from '../../ui/Screen'
import OrderCard from './OrderCard'

const SCOPES = ['current', 'history']

/** The buyer's orders, Current and History. */
const Orders = ({ navigation }) => {
	const { t } = useI18n()
	const now = useNow()
	const [scope, setScope] = useState(SCOPES[0])
	const current = useCurrentOrdersQuery()
	const past = usePastOrdersInfiniteQuery()
	const orders = scope === 'current' ? current : past
	const { refetch } = orders

	// A tab stays mounted, so coming back to it is the moment to refresh.
	useFocusEffect(
		useCallback(() => {
			refetch()
		}, [refetch]),
	)

	const browse = { title: t('orders.browse'), onPress: () => navigation.navigate(ROUTES.HOME) }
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
				query={orders}
				{...(scope === 'current' && { data: current.data })}
				renderItem={({ item }) => (
					<OrderCard order={item} now={now} onPress={() => navigation.navigate(ROUTES.ORDER, { orderId: item.id })} />
				)}
				empty={
					<EmptyState icon="receipt" title={t('orders.empty')} text={t(`orders.emptyHint.${scope}`)} action={browse} />
				}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({ scopes: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.block } })

export default Orders
