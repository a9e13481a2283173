import { Children, useState } from 'react'
import { ScrollView, View } from 'react-native'

// pager-view has no web version.
const Pager = ({ style, onPageSelected, children }) => {
	const [{ width, height }, setSize] = useState({ width: 0, height: 0 })
	return (
		<ScrollView
			horizontal
			pagingEnabled
			showsHorizontalScrollIndicator={false}
			scrollEventThrottle={100}
			style={style}
			onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
			onScroll={({ nativeEvent }) =>
				onPageSelected({ nativeEvent: { position: Math.round(nativeEvent.contentOffset.x / width) } })
			}
		>
			{width > 0 ? Children.map(children, (page) => <View style={{ width, height }}>{page}</View>) : null}
		</ScrollView>
	)
}

export default Pager
