import { StyleSheet, View } from 'react-native'
import config from '../../config'
import CachedImage from '../../device/CachedImage'
import { RADIUS, themedStyles } from '../../theme'
import Icon from './Icon'

const SQUARE = { aspectRatio: 1 }

/**
 * One of the shop's pictures, square unless styled otherwise. `pixels` is the width to download: 160, 320, 640 or
 * 1024. A glyph stands in until it arrives, or where there is none.
 */
const Picture = ({ url, pixels = 320, style = SQUARE }) => {
	const styles = useStyles()
	return (
		<View aria-hidden style={[styles.frame, style]}>
			<Icon name="image" size={20} tone="muted" />
			{url ? (
				<CachedImage
					source={{ uri: `${config.shopUrl}${url}?w=${pixels}` }}
					resizeMode="cover"
					style={StyleSheet.absoluteFill}
				/>
			) : null}
		</View>
	)
}

const useStyles = themedStyles(({ colors }) => ({
	frame: {
		alignItems: 'center',
		justifyContent: 'center',
		overflow: 'hidden',
		borderRadius: RADIUS.sm,
		backgroundColor: colors.track,
	},
}))

export default Picture
