import { creditStatusOf, totalOf } from '@installment-shopping/rules'
import { StyleSheet } from 'react-native'
import { useI18n } from '../../hooks/useI18n'
import { SPACE } from '../../theme'
import Badge from '../../ui/atoms/Badge'
import Card from '../../ui/atoms/Card'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'
import ItemRow from '../../ui/ItemRow'
import RepaymentBar from './RepaymentBar'
import { creditBadgeOf, statusBadgeOf } from './standing'

/** An order in a list. A late credit says so in place of its delivery status. */
const OrderCard = ({ order, now, onPress }) => {
	const { t, day, money } = useI18n()
	const creditStatus = creditStatusOf(order, now)
	return (
		<Card onPress={onPress} frameStyle={styles.cell} style={styles.card}>
			<ItemRow
				imageUrl={order.productImageUrl}
				name={order.productName}
				detail={`${order.ref} · ${day(order.createdAt)}`}
			/>
			<Row spread>
				<Text variant="subtitle">{money(totalOf(order))}</Text>
				<Badge {...(creditStatus === 'late' ? creditBadgeOf(order, now, t) : statusBadgeOf(order, t))} />
			</Row>
			{creditStatus && creditStatus !== 'completed' ? <RepaymentBar key={order.id} order={order} /> : null}
		</Card>
	)
}

const styles = StyleSheet.create({ cell: { marginBottom: SPACE.block }, card: { gap: SPACE.block } })

export default OrderCard
