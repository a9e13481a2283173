import { Link } from 'react-admin'

/** The address of an order's page. */
export const orderPathOf = ({ id }) => `/orders/${id}/show`

/** An order's reference, leading to its page. */
export const OrderLink = ({ order }) => (
	<Link to={orderPathOf(order)} sx={{ whiteSpace: 'nowrap', fontWeight: 500 }}>
		{order.ref}
	</Link>
)
