import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACE, useTheme } from '../theme'
import Button from './atoms/Button'
import Fill from './atoms/Fill'
import Icon from './atoms/Icon'
import Text from './atoms/Text'

const ICONS = {
	danger: 'circle-exclamation',
	warning: 'triangle-exclamation',
	success: 'circle-check',
	accent: 'circle-info',
}

/** A sentence that must not be missed, with at most one `action`. Without text it draws nothing. */
const Notice = ({ text, tone = 'danger', icon = ICONS[tone], action, style }) => {
	const { tint } = useTheme()
	if (!text) return null
	return (
		<View style={[styles.notice, { backgroundColor: tint(tone) }, style]}>
			<Icon name={icon} tone={tone} style={styles.icon} />
			<Fill>
				<Text role="alert" aria-live="polite">
					{text}
				</Text>
				{action ? <Button variant="link" style={styles.action} {...action} /> : null}
			</Fill>
		</View>
	)
}

const styles = StyleSheet.create({
	notice: { flexDirection: 'row', padding: SPACE.block, gap: SPACE.sm, borderRadius: RADIUS.sm },
	icon: { marginTop: 2 },
	action: { alignSelf: 'flex-start', marginBottom: -SPACE.block },
})

export default Notice
