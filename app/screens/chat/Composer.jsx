import { messageSchema, validate } from '@installment-shopping/rules'
import { useImperativeHandle, useState } from 'react'
import { TextInput, View } from 'react-native'
import { useI18n } from '../../hooks/useI18n'
import { RADIUS, SIZE, SPACE, themedStyles, TYPE, useTheme } from '../../theme'
import Fill from '../../ui/atoms/Fill'
import Icon from '../../ui/atoms/Icon'
import IconButton from '../../ui/atoms/IconButton'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'
import Touchable from '../../ui/atoms/Touchable'
import Notice from '../../ui/Notice'

const textSchema = messageSchema.extract('text')

/** Where a message is written. It holds the text itself, so that typing does not redraw the conversation. */
const Composer = ({ ref, orderRef, onDropOrderRef, onSend }) => {
	const styles = useStyles()
	const { colors, mode } = useTheme()
	const { t, problem } = useI18n()
	const [text, setText] = useState('')
	useImperativeHandle(ref, () => ({ append: (more) => setText((typed) => (typed ? `${typed}\n${more}` : more)) }), [])

	const { value, problems } = validate(textSchema, text)
	const canSend = problems.length === 0
	const send = () => {
		onSend(value)
		setText('')
	}

	return (
		<View style={styles.composer}>
			<Notice text={text.trim() && problem(problems[0])} />
			{orderRef ? (
				<Row style={styles.subject}>
					<Icon name="receipt" tone="accent" />
					<Fill>
						<Text variant="strong">{t('chat.about', { ref: orderRef })}</Text>
					</Fill>
					<IconButton icon="xmark" tone="muted" label={t('chat.dropOrder')} onPress={onDropOrderRef} />
				</Row>
			) : null}
			<Row style={styles.inputRow}>
				<TextInput
					multiline
					aria-label={t('chat.message')}
					placeholder={t('chat.placeholder')}
					placeholderTextColor={colors.muted}
					cursorColor={colors.accent}
					keyboardAppearance={mode}
					value={text}
					onChangeText={setText}
					style={styles.input}
				/>
				<Touchable
					label={t('chat.send')}
					disabled={!canSend}
					onPress={send}
					style={[styles.send, canSend && styles.ready]}
				>
					<Icon name="paper-plane" size={18} tone={canSend ? 'onPrimary' : 'muted'} />
				</Touchable>
			</Row>
		</View>
	)
}

const SIDE = SIZE.touch + SPACE.xs

const useStyles = themedStyles(({ colors, surface, tint }) => ({
	composer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.sm },
	subject: { paddingLeft: SPACE.block, borderRadius: RADIUS.sm, backgroundColor: tint('accent') },
	inputRow: { alignItems: 'flex-end' },
	input: {
		...surface,
		...TYPE.input,
		flex: 1,
		minHeight: SIDE,
		maxHeight: 120,
		paddingHorizontal: SPACE.md,
		paddingVertical: SPACE.block,
		color: colors.text,
	},
	send: { ...surface, width: SIDE, height: SIDE, alignItems: 'center', justifyContent: 'center' },
	ready: { backgroundColor: colors.primary, borderColor: colors.primary },
}))

export default Composer
