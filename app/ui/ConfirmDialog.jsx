import { ScrollView } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useI18n } from '../hooks/useI18n'
import { RADIUS, SPACE, themedStyles } from '../theme'
import Button from './atoms/Button'
import Text from './atoms/Text'
import Notice from './Notice'

/** Asks before something that cannot be undone. `confirm` is a button's props; `failure` says why it did not work. */
const ConfirmDialog = ({ visible, title, text, failure, confirm, dismissTitle, onDismiss, children }) => {
	const styles = useStyles()
	const { t } = useI18n()
	return (
		<Portal>
			<Modal
				visible={visible}
				onDismiss={onDismiss}
				overlayAccessibilityLabel={t('common.close')}
				contentContainerStyle={styles.dialog}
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
		maxHeight: '90%',
		margin: SPACE.md,
		borderRadius: RADIUS.md,
		backgroundColor: colors.background,
		borderColor: colors.track,
	},
	content: { padding: SPACE.lg, gap: SPACE.block },
}))

export default ConfirmDialog
