import { memo } from 'react'
import { Text as NativeText } from 'react-native'
import { themedStyles, TYPE } from '../../theme'

/** All text. `variant` names a type style, and `tone` a colour of the theme. */
const Text = ({ variant = 'body', tone = 'text', center, style, ...props }) => {
	const styles = useStyles()
	return <NativeText style={[styles[variant], styles[tone], center && styles.center, style]} {...props} />
}

const useStyles = themedStyles(({ colors }) => ({
	...TYPE,
	...Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
	center: { textAlign: 'center' },
}))

export default memo(Text)
