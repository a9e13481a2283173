import { View } from 'react-native'
import { useI18n } from '../../hooks/useI18n'
import { SPACE, themedStyles } from '../../theme'
import Icon from '../../ui/atoms/Icon'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'
import Notice from '../../ui/Notice'

const ICONS = { sent: 'check', waiting: 'clock', refused: 'circle-exclamation' }

const deliveryState = ({ id, refusal }) => {
	if (refusal) return 'refused'
	return id ? 'sent' : 'waiting'
}

// Côte d'Ivoire keeps UTC, as an ISO moment does.
const timeOfDay = (moment) => moment.slice(11, 16)

/** One message. The buyer's own says whether it has left; one that the server refused can be taken back to edit. */
const MessageBubble = ({ message, onEdit }) => {
	const styles = useStyles()
	const { t } = useI18n()
	const isOwn = message.author === 'buyer'
	const tone = isOwn ? 'onPrimary' : 'text'
	const state = deliveryState(message)
	const time = timeOfDay(message.createdAt)
	const ownNote = state === 'sent' ? time : t(`chat.states.${state}`)
	return (
		<View style={[styles.message, isOwn && styles.ownMessage]}>
			<View style={[styles.bubble, isOwn ? styles.ownBubble : styles.agentBubble]}>
				{message.orderRef ? (
					<Text variant="label" tone={tone}>
						{t('chat.about', { ref: message.orderRef })}
					</Text>
				) : null}
				<Text selectable variant="input" tone={tone}>
					{message.text}
				</Text>
			</View>
			<Row style={styles.note}>
				<Text variant="caption" tone="muted">
					{isOwn ? ownNote : `${t('chat.agent')} · ${time}`}
				</Text>
				{isOwn ? <Icon name={ICONS[state]} size={11} tone={message.refusal ? 'danger' : 'muted'} /> : null}
			</Row>
			<Notice
				text={message.refusal}
				action={{ title: t('chat.edit'), onPress: () => onEdit(message) }}
				style={styles.refusal}
			/>
		</View>
	)
}

const useStyles = themedStyles(({ colors, surface }) => ({
	message: { alignItems: 'flex-start', paddingBottom: SPACE.sm, gap: 2 },
	ownMessage: { alignItems: 'flex-end' },
	bubble: { ...surface, maxWidth: '85%', paddingHorizontal: SPACE.block, paddingVertical: SPACE.sm, gap: 2 },
	agentBubble: { borderBottomLeftRadius: SPACE.xs },
	ownBubble: { borderBottomRightRadius: SPACE.xs, backgroundColor: colors.primary, borderColor: colors.primary },
	note: { paddingHorizontal: SPACE.xs, columnGap: SPACE.xs },
	refusal: { width: '85%' },
}))

export default MessageBubble
