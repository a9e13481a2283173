import { MINUTE, toEpochMs } from '@installment-shopping/rules'
import { useState } from 'react'
import { View } from 'react-native'
import Pager from '../../device/Pager'
import { useNow } from '../../hooks/useNow'
import { RADIUS, SPACE, themedStyles } from '../../theme'
import OfferCard from './OfferCard'

const Pages = ({ offers, onOpen }) => {
	const styles = useStyles()
	const [page, setPage] = useState(0)
	return (
		<View style={styles.frame}>
			<Pager style={styles.page} onPageSelected={({ nativeEvent }) => setPage(nativeEvent.position)}>
				{offers.map((offer, position) => (
					<View key={offer.id} collapsable={false} style={styles.page}>
						<OfferCard offer={offer} isNear={Math.abs(position - page) <= 1} onOpen={onOpen} />
					</View>
				))}
			</Pager>
			{offers.length > 1 ? (
				<View aria-hidden style={styles.dots}>
					{offers.map(({ id }, position) => (
						<View key={id} style={[styles.dot, position === page && styles.currentDot]} />
					))}
				</View>
			) : null}
		</View>
	)
}

/** The running offers, a page each. A cached one that has ended is left out. */
const OfferCarousel = ({ offers = [], onOpen }) => {
	const now = useNow(MINUTE)
	const running = offers.filter(({ endsAt }) => toEpochMs(endsAt) > now)
	return running.length > 0 ? <Pages key={running.map(({ id }) => id).join()} offers={running} onOpen={onOpen} /> : null
}

const useStyles = themedStyles(({ colors }) => ({
	frame: { aspectRatio: 9 / 4, borderRadius: RADIUS.md, overflow: 'hidden' },
	page: { flex: 1 },
	dots: {
		position: 'absolute',
		left: SPACE.md,
		bottom: SPACE.block,
		flexDirection: 'row',
		gap: SPACE.xs,
		pointerEvents: 'none',
	},
	dot: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.onPrimary, opacity: 0.5 },
	currentDot: { width: SPACE.md, opacity: 1 },
}))

export default OfferCarousel
