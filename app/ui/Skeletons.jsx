import { StyleSheet, View } from 'react-native'
import { RADIUS, SIZE, SPACE } from '../theme'
import Card from './atoms/Card'
import Fill from './atoms/Fill'
import Row from './atoms/Row'
import Skeleton from './atoms/Skeleton'

// Each is shaped like what it stands for, so that nothing jumps when the data arrives.

const repeat = (count, Shape) => Array.from({ length: count }, (_, position) => <Shape key={position} />)

const TwoLines = () => (
	<Fill style={styles.lines}>
		<Skeleton width="70%" height={14} />
		<Skeleton width="45%" height={10} />
	</Fill>
)

const LinesAndBadge = () => (
	<Row style={styles.row}>
		<TwoLines />
		<Skeleton width={64} height={24} />
	</Row>
)

const OrderShape = () => (
	<Card style={styles.card}>
		<Row style={styles.item}>
			<Skeleton width={SIZE.touch} style={styles.picture} />
			<TwoLines />
		</Row>
		<Row spread>
			<Skeleton width="45%" height={16} />
			<Skeleton width={88} height={24} />
		</Row>
		<Skeleton height={SPACE.sm} />
	</Card>
)

const ProductShape = () => (
	<Card style={styles.tile}>
		<Skeleton style={styles.picture} />
		<Skeleton width="85%" height={14} />
		<Skeleton width="55%" height={14} />
	</Card>
)

const ProductPair = () => <Row style={styles.pair}>{repeat(2, ProductShape)}</Row>

/** Rows of two lines and a badge: payments, notifications. */
export const RowsSkeleton = () => repeat(4, LinesAndBadge)

/** Cards of the order list. */
export const OrdersSkeleton = () => repeat(3, OrderShape)

/** Tiles of the product grid. */
export const ProductsSkeleton = () => repeat(2, ProductPair)

/** A screen about one amount: an order, a payment, a receipt. */
export const RecordSkeleton = () => (
	<>
		<Card style={styles.card}>
			<Skeleton width="40%" height={14} />
			<Skeleton width="60%" height={40} />
			<Skeleton height={SPACE.sm} />
		</Card>
		<Card>
			<View>{repeat(3, LinesAndBadge)}</View>
		</Card>
	</>
)

const styles = StyleSheet.create({
	lines: { gap: SPACE.sm },
	row: { minHeight: SIZE.touch },
	card: { gap: SPACE.block },
	item: { columnGap: SPACE.block },
	pair: { paddingHorizontal: SPACE.xs },
	tile: { flex: 1, padding: SPACE.sm },
	picture: { aspectRatio: 1, borderRadius: RADIUS.sm },
})
