import { useState } from 'react'
import { View } from 'react-native'
import Pager from '../../device/Pager'
import { RADIUS, SPACE, themedStyles } from '../../theme'
import Picture from '../../ui/atoms/Picture'
import Text from '../../ui/atoms/Text'

/** A product's pictures, a page each. Only the one in sight and the next are downloaded. */
const Gallery = ({ urls }) => {
	const styles = useStyles()
	const [page, setPage] = useState(0)
	if (urls.length < 2) return <Picture url={urls[0]} pixels={640} style={styles.frame} />
	return (
		<View style={styles.frame}>
			<Pager style={styles.page} onPageSelected={({ nativeEvent }) => setPage(nativeEvent.position)}>
				{urls.map((url, position) => (
					<View key={position} collapsable={false} style={styles.page}>
						<Picture url={position <= page + 1 ? url : null} pixels={640} style={styles.page} />
					</View>
				))}
			</Pager>
			<Text variant="label" style={styles.counter}>{`${page + 1} / ${urls.length}`}</Text>
		</View>
	)
}

const useStyles = themedStyles(({ colors }) => ({
	frame: { aspectRatio: 4 / 3, borderRadius: RADIUS.md, overflow: 'hidden' },
	page: { flex: 1 },
	counter: {
		position: 'absolute',
		right: SPACE.sm,
		bottom: SPACE.sm,
		paddingHorizontal: SPACE.sm,
		paddingVertical: SPACE.xs,
		borderRadius: RADIUS.sm,
		overflow: 'hidden',
		backgroundColor: colors.background,
	},
}))

export default Gallery
