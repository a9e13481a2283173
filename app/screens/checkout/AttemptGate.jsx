import { useI18n } from '../../hooks/useI18n'
import EmptyState from '../../ui/EmptyState'
import Screen from '../../ui/Screen'
import EarlierPurchase from './EarlierPurchase'

/**
 * Shows its children, which offer a product, only once the app knows what became of the last attempt to buy it.
 * `earlier` comes from `useEarlierOrders`.
 */
const AttemptGate = ({ earlier: { attempt, isKnown, purchases, query }, children }) => {
	const { t } = useI18n()
	if (attempt && !isKnown) {
		return (
			<Screen>
				<EmptyState
					icon="hourglass-half"
					title={t('checkout.earlier.unknown.title')}
					text={t('checkout.earlier.unknown.text')}
					action={{ title: t('payment.checkAgain'), loading: query.isFetching, onPress: () => query.refetch() }}
				/>
			</Screen>
		)
	}
	return purchases[0]?.isFromAttempt ? <EarlierPurchase purchase={purchases[0]} /> : children
}

export default AttemptGate
