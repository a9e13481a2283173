import { useAddressesQuery } from '../../api/addressesApi'
import { useOperatorsQuery } from '../../api/paymentsApi'
import { useProduct } from '../../hooks/useRecord'
import { useI18n } from '../../hooks/useI18n'
import WaitingScreen from '../../ui/WaitingScreen'
import CheckoutForm from './CheckoutForm'

/** Gathers what the checkout form needs. Its choices are the route's parameters, which the simulator sets. */
const Checkout = ({ route }) => {
	const { t } = useI18n()
	const [product, productQuery] = useProduct(route.params.productId)
	const addresses = useAddressesQuery()
	const operators = useOperatorsQuery()
	const missing = product ? [addresses, operators].find(({ data }) => !data) : productQuery
	return missing ? (
		<WaitingScreen title={t('checkout.title')} query={missing} />
	) : (
		<CheckoutForm product={product} choices={route.params} addresses={addresses.data} operators={operators.data} />
	)
}

export default Checkout
