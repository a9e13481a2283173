import { lowestInstallmentOf } from '@installment-shopping/rules'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useI18n } from '../hooks/useI18n'
import { RADIUS, SPACE, themedStyles } from '../theme'
import Card from './atoms/Card'
import Picture from './atoms/Picture'
import Text from './atoms/Text'

/** A product in a two-column grid, with its cash price and its smallest installment. */
const ProductCard = ({ product, onPress }) => {
	const styles = useStyles()
	const { t, amount } = useI18n()
	const lowest = lowestInstallmentOf(product)
	return (
		<Card onPress={() => onPress(product)} frameStyle={styles.cell} style={styles.tile}>
			<View>
				<Picture url={product.imageUrls[0]} />
				{product.stock === 0 ? (
					<View style={[StyleSheet.absoluteFill, styles.veil]}>
						<Text variant="strong" center style={styles.soldOut}>
							{t('common.outOfStock')}
						</Text>
					</View>
				) : null}
			</View>
			<Text numberOfLines={2} style={styles.name}>
				{product.name}
			</Text>
			{/* A plain space, so that a long price in large text wraps before its currency. */}
			<Text variant="subtitle">{`${amount(product.cashPrice)} FCFA`}</Text>
			{lowest ? (
				<Text variant="caption" tone="accent">
					{t(`common.from.${lowest.frequency}`, { amount: lowest.amount })}
				</Text>
			) : null}
		</Card>
	)
}

const useStyles = themedStyles(({ colors }) => ({
	cell: { flex: 1, margin: SPACE.xs },
	tile: { padding: SPACE.sm, gap: 2 },
	name: { marginTop: SPACE.xs, flexGrow: 1 },
	veil: {
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADIUS.sm,
		padding: SPACE.sm,
		backgroundColor: `${colors.background}99`,
	},
	soldOut: { padding: SPACE.sm, borderRadius: RADIUS.sm, overflow: 'hidden', backgroundColor: colors.background },
}))

export default memo(ProductCard)
