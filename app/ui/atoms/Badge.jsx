import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACE, useTheme } from '../../theme'
import Text from './Text'

/** A status, as a word and a colour. */
const Badge = ({ title, tone = 'muted' }) => {
	const { tint } = useTheme()
	return (
		<View style={[styles.badge, { backgroundColor: tint(tone) }]}>
			<Text variant="label" tone={tone}>
				{title}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	badge: { paddingHorizontal: 10, paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
})

export default Badge
