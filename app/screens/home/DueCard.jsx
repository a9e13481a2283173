import { sortByUrgency, summarizeDebts } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { pendingPaymentOf } from '../../helpers/pendingPayment'
import { useI18n } from '../../hooks/useI18n'
import { useNow } from '../../hooks/useNow'
import { useShortDays } from '../../hooks/useShortDays'
import { ROUTES } from '../../routes'
import { SIZE, SPACE } from '../../theme'
import Card from '../../ui/atoms/Card'
import Icon from '../../ui/atoms/Icon'
import RowCard from '../../ui/atoms/RowCard'
import Text from '../../ui/atoms/Text'
import Divider from '../../ui/Divider'
import HeroAmount from '../../ui/HeroAmount'
import LinkRow from '../../ui/LinkRow'
import OfflineNotice from '../../ui/OfflineNotice'
import DueRow from './DueRow'

const MOST_ROWS = 3

const NextInstallment = ({ next: { day, amount, credits }, now }) => {
	const { t } = useI18n()
	const { shortDay } = useShortDays(now)
	const navigation = useNavigation()
	const open = () =>
		credits.length > 1
			? navigation.navigate(ROUTES.ORDERS)
			: navigation.navigate(ROUTES.ORDER, { orderId: credits[0].id })
	const when = day ? t('orders.onDay', { day: shortDay(day) }) : t('orders.afterDelivery')
	return (
		<RowCard onPress={open}>
			<Icon name="calendar-check" tone="success" />
			<Text style={styles.next}>{t(amount ? 'home.due.next' : 'home.due.nextDate', { amount, when })}</Text>
			<Icon name="chevron-right" size={14} tone="muted" />
		</RowCard>
	)
}

const DueNow = ({ due, dueNow, now }) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	return (
		<Card>
			<View>
				<Text role="heading" tone="muted">
					{t('orders.dueNow')}
				</Text>
				<HeroAmount value={dueNow} />
			</View>
			<Divider />
			{due.slice(0, MOST_ROWS).map((order) => (
				<DueRow key={order.id} order={order} now={now} />
			))}
			<OfflineNotice />
			{due.length > MOST_ROWS ? (
				<View style={styles.more}>
					<LinkRow
						title={t('home.due.more', { count: due.length - MOST_ROWS })}
						onPress={() => navigation.navigate(ROUTES.ORDERS)}
					/>
				</View>
			) : null}
		</Card>
	)
}

/** What the buyer owes today, or else next. Unpaid orders and pending payments follow, so that none is forgotten. */
const DueCard = ({ orders }) => {
	const now = useNow()
	const { due, dueNow, next } = summarizeDebts(orders, now)
	const listed = due.slice(0, MOST_ROWS)
	const underWay = sortByUrgency(orders, now).filter(
		(order) => (order.status === 'awaiting_payment' || pendingPaymentOf(order)) && !listed.includes(order),
	)
	return (
		<>
			{due.length > 0 ? <DueNow due={due} dueNow={dueNow} now={now} /> : null}
			{underWay.length > 0 ? (
				<Card style={styles.underWay}>
					{underWay.map((order) => (
						<DueRow key={order.id} order={order} now={now} />
					))}
				</Card>
			) : null}
			{due.length === 0 && next ? <NextInstallment next={next} now={now} /> : null}
		</>
	)
}

const styles = StyleSheet.create({
	next: { flex: 1 },
	more: { marginTop: SPACE.sm },
	underWay: { minHeight: SIZE.touch, paddingVertical: SPACE.block },
})

export default DueCard
