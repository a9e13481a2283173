import { StyleSheet } from 'react-native'
import { useI18n } from '../../hooks/useI18n'
import { SPACE } from '../../theme'
import Badge from '../../ui/atoms/Badge'
import Card from '../../ui/atoms/Card'
import Fill from '../../ui/atoms/Fill'
import Icon from '../../ui/atoms/Icon'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'
import { CHAT_TARGET, findTarget } from './target'

const ICONS = { order_status: 'receipt', reminder: 'calendar-day', offer: 'tag' }

/** One notification of the inbox. */
const NotificationRow = ({ notification: { type, tag, title, body, read, createdAt }, onPress }) => {
	const { t, moment } = useI18n()
	const icon = findTarget({ tag }) === CHAT_TARGET ? 'comment-dots' : (ICONS[type] ?? 'bell')
	return (
		<Card onPress={onPress} frameStyle={styles.frame} style={styles.card}>
			<Icon name={icon} size={18} tone={read ? 'muted' : 'accent'} style={styles.icon} />
			<Fill style={styles.texts}>
				<Text variant="strong">{title}</Text>
				<Text tone={read ? 'muted' : 'text'}>{body}</Text>
				<Row spread style={styles.foot}>
					<Text variant="caption" tone="muted">
						{moment(createdAt)}
					</Text>
					{read ? null : <Badge title={t('notifications.unread')} tone="accent" />}
				</Row>
			</Fill>
		</Card>
	)
}

const styles = StyleSheet.create({
	frame: { marginBottom: SPACE.sm },
	card: { flexDirection: 'row', paddingVertical: SPACE.block, gap: SPACE.block },
	icon: { width: 20, marginTop: 2, textAlign: 'center' },
	texts: { gap: 2 },
	foot: { minHeight: SPACE.lg },
})

export default NotificationRow
