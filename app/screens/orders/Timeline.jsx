import { DELIVERY_STEPS, isCancelled, isKnownStatus } from '@installment-shopping/rules'
import { View } from 'react-native'
import { nameStatus } from '../../helpers/orderBadges'
import { useI18n } from '../../hooks/useI18n'
import { RADIUS, SPACE, themedStyles } from '../../theme'
import Card from '../../ui/atoms/Card'
import Icon from '../../ui/atoms/Icon'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'

const DOT = 20

/** The steps as `{ name, isDone }`. A cancelled order has those that it reached, and then its end. */
const listSteps = (order) => {
	const wasReached = (name) => order.timeline.some(({ status }) => status === name)
	if (isCancelled(order)) {
		const reached = ['confirmed', 'preparing'].filter(wasReached)
		return ['placed', ...reached, 'cancelled'].map((name) => ({ name, isDone: true }))
	}
	// An order can step back, so its status counts and not its past.
	const current = DELIVERY_STEPS.indexOf(order.status)
	return DELIVERY_STEPS.map((name, position) => ({
		name,
		isDone: isKnownStatus(order.status) ? position <= current : wasReached(name),
	}))
}

const Step = ({ step: { name, isDone }, isFirst, next }) => {
	const styles = useStyles()
	const { t } = useI18n()
	const title = t(`orders.steps.${name}`)
	const isEnd = name === 'cancelled'
	return (
		<View accessible aria-label={t(isDone ? 'orders.stepDone' : 'orders.stepAhead', { title })} style={styles.step}>
			<View style={styles.track}>
				<View style={[styles.link, !isFirst && (isDone ? styles.done : styles.ahead)]} />
				<View style={[styles.dot, isDone ? styles.done : styles.ahead, isEnd && styles.ended]}>
					{isDone ? <Icon name={isEnd ? 'xmark' : 'check'} size={11} tone="background" /> : null}
				</View>
				<View style={[styles.link, next && (next.isDone ? styles.done : styles.ahead)]} />
			</View>
			<Text variant="caption" tone={isDone ? 'text' : 'muted'} center style={styles.title}>
				{title}
			</Text>
		</View>
	)
}

/** The connected steps to the buyer's door, and when the latest was reached. */
const Timeline = ({ order }) => {
	const styles = useStyles()
	const { t, moment } = useI18n()
	const steps = listSteps(order)
	const latest = order.timeline.at(-1)
	return (
		<Card style={styles.card}>
			<Row style={styles.steps}>
				{steps.map((step, position) => (
					<Step key={step.name} step={step} isFirst={position === 0} next={steps[position + 1]} />
				))}
			</Row>
			<Text variant="caption" tone="muted" center>
				{`${nameStatus(latest.status, t)} · ${moment(latest.at)}`}
			</Text>
		</Card>
	)
}

const useStyles = themedStyles(({ colors }) => ({
	card: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.block },
	steps: { alignItems: 'flex-start', columnGap: 0 },
	step: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs },
	track: { flexDirection: 'row', alignItems: 'center' },
	link: { flex: 1, height: 2 },
	dot: { width: DOT, height: DOT, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
	done: { backgroundColor: colors.success },
	ahead: { backgroundColor: colors.track },
	ended: { backgroundColor: colors.muted },
	title: { paddingHorizontal: 2 },
}))

export default Timeline
