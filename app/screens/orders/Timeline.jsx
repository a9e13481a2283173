import { DELIVERY_STEPS } from '@installment-shopping/rules'
import { StyleSheet, View } from 'react-native'
import { useI18n } from '../../hooks/useI18n'
import { SPACE } from '../../theme'
import Card from '../../ui/atoms/Card'
import Icon from '../../ui/atoms/Icon'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'

/** The four steps to the buyer's door, and when the latest was reached. */
const Timeline = ({ order }) => {
	const { t, moment } = useI18n()
	const reached = DELIVERY_STEPS.indexOf(order.status)
	const latest = order.timeline.at(-1)
	return (
		<Card style={styles.card}>
			<Row style={styles.steps}>
				{DELIVERY_STEPS.map((step, position) => {
					const isDone = position <= reached
					const title = t(`orders.steps.${step}`)
					return (
						<View
							key={step}
							accessible
							aria-label={t(isDone ? 'orders.stepDone' : 'orders.stepAhead', { title })}
							style={styles.step}
						>
							<Icon name={isDone ? 'circle-check' : 'circle'} tone={isDone ? 'success' : 'track'} />
							<Text variant="caption" tone={isDone ? 'text' : 'muted'} center>
								{title}
							</Text>
						</View>
					)
				})}
			</Row>
			<Text variant="caption" tone="muted" center>
				{`${t(`orders.status.${latest.status}`)} · ${moment(latest.at)}`}
			</Text>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.block },
	steps: { alignItems: 'flex-start', columnGap: SPACE.xs },
	step: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: SPACE.xs },
})

export default Timeline
