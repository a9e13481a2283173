import { LIMITS } from '@installment-shopping/rules'
import { useI18n } from '../../hooks/useI18n'
import { RADIUS, themedStyles } from '../../theme'
import IconButton from '../../ui/atoms/IconButton'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'
import ItemRow from '../../ui/ItemRow'

/** The product and how many of it. Without `onChange` the quantity is only shown. */
const QuantityRow = ({ product, stock, qty, onChange, disabled }) => {
	const styles = useStyles()
	const { t } = useI18n()
	const most = Math.min(LIMITS.maxQty, stock)
	const count = (
		<Text variant="subtitle" aria-label={t('checkout.quantity', { qty })} aria-live="polite">
			{onChange ? qty : `× ${qty}`}
		</Text>
	)
	return (
		<ItemRow
			imageUrl={product.imageUrls[0]}
			name={product.name}
			detail={t('checkout.inCash', { count: qty, price: product.cashPrice })}
		>
			{onChange ? (
				<Row style={styles.stepper}>
					<IconButton
						icon="minus"
						size={12}
						label={t('checkout.fewer')}
						disabled={disabled || qty <= 1}
						onPress={() => onChange(qty - 1)}
					/>
					{count}
					<IconButton
						icon="plus"
						size={12}
						label={t('checkout.more')}
						disabled={disabled || qty >= most}
						onPress={() => onChange(qty + 1)}
					/>
				</Row>
			) : (
				count
			)}
		</ItemRow>
	)
}

const useStyles = themedStyles(({ surface }) => ({ stepper: { ...surface, columnGap: 0, borderRadius: RADIUS.sm } }))

export default QuantityRow
