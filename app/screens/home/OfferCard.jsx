import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { COLORS, SPACE, themedStyles } from '../../theme'
import Picture from '../../ui/atoms/Picture'
import Text from '../../ui/atoms/Text'
import Touchable from '../../ui/atoms/Touchable'

// Keeps the white title readable on whatever picture staff upload.
const Shade = () => {
	const id = useId()
	return (
		<Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
			<Defs>
				<LinearGradient id={id}>
					<Stop offset="0.42" stopColor={COLORS.dark.background} stopOpacity={0.6} />
					<Stop offset="0.72" stopColor={COLORS.dark.background} stopOpacity={0} />
				</LinearGradient>
			</Defs>
			<Rect width="100%" height="100%" fill={`url(#${id})`} />
		</Svg>
	)
}

/** One offer, which opens its product if it has one. Its picture is downloaded only once it `isNear` the page on show. */
const OfferCard = ({ offer: { title, imageUrl, productId }, isNear, onOpen }) => {
	const styles = useStyles()
	const content = (
		<>
			{imageUrl ? <Picture url={isNear ? imageUrl : null} pixels={640} style={styles.picture} /> : null}
			{imageUrl ? <Shade /> : null}
			<Text
				variant="title"
				tone="onPrimary"
				numberOfLines={4}
				maxFontSizeMultiplier={1.15}
				style={imageUrl && styles.beside}
			>
				{title}
			</Text>
		</>
	)
	return productId ? (
		<Touchable label={title} onPress={() => onOpen(productId)} frameStyle={styles.frame} style={styles.card}>
			{content}
		</Touchable>
	) : (
		<View style={[styles.frame, styles.card]}>{content}</View>
	)
}

const useStyles = themedStyles(({ colors }) => ({
	frame: { flex: 1 },
	card: {
		justifyContent: 'center',
		backgroundColor: colors.primary,
		paddingHorizontal: SPACE.md,
		paddingBottom: SPACE.sm,
	},
	picture: { position: 'absolute', inset: 0, aspectRatio: undefined, borderRadius: 0 },
	beside: { width: '52%' },
}))

export default OfferCard
