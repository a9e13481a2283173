import { useState } from 'react'
import { ScrollView, View } from 'react-native'
import { RADIUS, SPACE, themedStyles } from '../../theme'
import Picture from '../../ui/atoms/Picture'
import Text from '../../ui/atoms/Text'

/** A product's pictures, a page each. Only the one in sight and the next are downloaded. */
const Gallery = ({ urls }) => {
	const styles = useStyles()
	const [width, setWidth] = useState(0)
	const [page, setPage] = useState(0)
	if (urls.length < 2) return <Picture url={urls[0]} pixels={640} style={styles.frame} />
	return (
		<View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
			<ScrollView
				horizontal
				pagingEnabled
				showsHorizontalScrollIndicator={false}
				scrollEventThrottle={100}
				onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
			>
				{urls.map((url, position) => (
					<Picture
						key={position}
						url={position <= page + 1 ? url : null}
						pixels={640}
						style={[styles.frame, { width }]}
					/>
				))}
			</ScrollView>
			<Text variant="label" style={styles.counter}>{`${page + 1} / ${urls.length}`}</Text>
		</View>
	)
}

const useStyles = themedStyles(({ colors }) => ({
	frame: { aspectRatio: 4 / 3, borderRadius: RADIUS.md, overflow: 'hidden' },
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
