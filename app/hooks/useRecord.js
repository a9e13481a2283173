import { skipToken } from '@reduxjs/toolkit/query'
import { useSelector } from 'react-redux'
import { useProductQuery } from '../api/catalogApi'
import { useOrderQuery } from '../api/ordersApi'
import { selectListed } from '../api/baseApi'

const useQueryOrListed = (query, lists, id) => {
	const listed = useSelector((state) => (query.currentData ? undefined : selectListed(state, lists, id)))
	return [query.error?.status === 404 ? undefined : (query.currentData ?? listed), query]
}

/** `[product, query]`. Until the server answers, and offline, the product is its row in a cached list. */
export const useProduct = (id) => useQueryOrListed(useProductQuery(id), ['products', 'searchProducts'], id)

/** `[order, query]`, in the same way. A row of a list has no `payments` or `refunds`. */
export const useOrder = (id, options) => useQueryOrListed(useOrderQuery(id ?? skipToken, options), ['orders'], id)
