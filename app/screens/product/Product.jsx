import { useProduct } from '../../hooks/useRecord'
import AttemptGate from '../checkout/AttemptGate'
import MissingProduct from '../checkout/MissingProduct'
import { useEarlierOrders } from '../checkout/useEarlierOrders'
import ProductOffer from './ProductOffer'

/** A product, once the app knows what became of the buyer's last attempt to buy it. */
const Product = ({ route }) => {
	const { productId } = route.params
	const [product, query] = useProduct(productId)
	const earlier = useEarlierOrders(productId)
	return (
		<AttemptGate earlier={earlier}>
			{product ? (
				<ProductOffer product={product} earlier={earlier} />
			) : (
				<MissingProduct query={query} earlier={earlier} />
			)}
		</AttemptGate>
	)
}

export default Product
