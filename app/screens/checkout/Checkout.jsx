import { useState } from 'react'
import { useAddressesQuery } from '../../api/addressesApi'
import { useOperatorsQuery } from '../../api/paymentsApi'
import { useI18n } from '../../hooks/useI18n'
import { useProduct } from '../../hooks/useRecord'
import WaitingScreen from '../../ui/WaitingScreen'
import CheckoutForm from './CheckoutForm'
import MissingProduct from './MissingProduct'
import { useEarlierOrders } from './useEarlierOrders'

/** Gathers what the checkout form needs. Its choices are the route's parameters, which the simulator sets. */
const Checkout = ({ route: { params } }) => {
	const { t } = useI18n()
	const [product, productQuery] = useProduct(params.productId)
	const addresses = useAddressesQuery()
	const operators = useOperatorsQuery()
	const earlier = useEarlierOrders(params.productId)
	const [openedAt] = useState(Date.now)

	const title = t('checkout.title')
	if (!product) return <MissingProduct title={title} query={productQuery} earlier={earlier} />
	// A cached list of orders could hide a purchase that has just gone through.
	const hasFreshOrders = earlier.query.fulfilledTimeStamp >= openedAt
	const missing = hasFreshOrders ? [addresses, operators].find(({ data }) => !data) : earlier.query
	if (missing) return <WaitingScreen title={title} query={missing} />
	return (
		<CheckoutForm
			product={product}
			choices={params}
			addresses={addresses.data}
			operators={operators.data}
			earlier={earlier}
		/>
	)
}

export default Checkout
