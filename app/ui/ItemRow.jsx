import { StyleSheet } from 'react-native'
import { SIZE, SPACE } from '../theme'
import Fill from './atoms/Fill'
import Picture from './atoms/Picture'
import Row from './atoms/Row'
import Text from './atoms/Text'

/** What is being bought: a thumbnail, its name, a line under it, and room at the end. */
const ItemRow = ({ imageUrl, name, detail, children }) => (
	<Row style={styles.row}>
		<Picture url={imageUrl} pixels={160} style={styles.thumbnail} />
		<Fill>
			<Text variant="strong" numberOfLines={2}>
				{name}
			</Text>
			<Text variant="caption" tone="muted">
				{detail}
			</Text>
		</Fill>
		{children}
	</Row>
)

const styles = StyleSheet.create({
	row: { columnGap: SPACE.block },
	thumbnail: { width: SIZE.touch, height: SIZE.touch },
})

export default ItemRow
