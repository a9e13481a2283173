import { View } from 'react-native'
import { RADIUS, SPACE, themedStyles } from '../theme'
import Button from './atoms/Button'
import Icon from './atoms/Icon'
import Text from './atoms/Text'

/** Fills a place that has nothing to show, and says what to do next. `action` is a button's props. */
const EmptyState = ({ icon, title, text, action }) => {
	const styles = useStyles()
	return (
		<View style={styles.state}>
			<View style={styles.disc}>
				<Icon name={icon} size={28} tone="accent" />
			</View>
			<Text variant="title" center>
				{title}
			</Text>
			{text ? (
				<Text tone="muted" center>
					{text}
				</Text>
			) : null}
			{action ? <Button variant="secondary" style={styles.action} {...action} /> : null}
		</View>
	)
}

const useStyles = themedStyles(({ surface }) => ({
	state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl, gap: SPACE.sm },
	disc: {
		...surface,
		width: 72,
		height: 72,
		marginBottom: SPACE.sm,
		borderRadius: RADIUS.pill,
		alignItems: 'center',
		justifyContent: 'center',
	},
	action: { alignSelf: 'stretch', marginTop: SPACE.sm },
}))

export default EmptyState
