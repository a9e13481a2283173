import { useEffect } from 'react'
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useI18n } from '../hooks/useI18n'
import { RADIUS, SPACE, themedStyles } from '../theme'
import Button from './atoms/Button'
import Text from './atoms/Text'
import Notice from './Notice'

/** Asks before something that cannot be undone. `confirm` is a button's props; `failure` says why it did not work. */
const ConfirmDialog = ({ visible, title, text, failure, confirm, dismissTitle, onDismiss, children }) => {
	const styles = useStyles()
	const { t } = useI18n()
	const { height } = useWindowDimensions()
	const { top, bottom } = useSafeAreaInsets()
	// In points: on iOS, Paper wraps the dialog in a view of the dialog's own height, so a percentage would cut it.
	const maxHeight = height - top - bottom - 2 * SPACE.md

	// Paper's dialog does not avoid the keyboard.
	useEffect(() => {
		if (visible) Keyboard.dismiss()
	}, [visible])

	return (
		<Portal>
			<Modal
				visible={visible}
				onDismiss={onDismiss}
				overlayAccessibilityLabel={t('common.close')}
				contentContainerStyle={[styles.dialog, { maxHeight }]}
			>
				<ScrollView role="dialog" aria-label={title} contentContainerStyle={styles.content}>
					<Text role="heading" variant="title">
						{title}
					</Text>
					{text ? <Text tone="muted">{text}</Text> : null}
					{children}
					<Notice text={failure} />
					{confirm ? <Button variant="danger" {...confirm} /> : null}
					<Button variant="secondary" title={dismissTitle ?? t('common.cancel')} onPress={onDismiss} />
				</ScrollView>
			</Modal>
		</Portal>
	)
}

const useStyles = themedStyles(({ colors, surface }) => ({
	dialog: {
		...surface,
		margin: SPACE.md,
		borderRadius: RADIUS.md,
		backgroundColor: colors.background,
		borderColor: colors.track,
	},
	content: { padding: SPACE.lg, gap: SPACE.block },
}))

export default ConfirmDialog
