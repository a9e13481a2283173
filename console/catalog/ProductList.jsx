import { creditTermsOf } from '@installment-shopping/rules'
import { ReferenceInput, SelectInput, TextInput, useGetList } from 'react-admin'
import { useI18n } from '../locales/useI18n.js'
import { CursorList } from '../ui/CursorList.jsx'
import { Status } from '../ui/Status.jsx'
import { PictureLink } from '../ui/Picture.jsx'

const FILTERS = [
	<TextInput key="q" source="q" label="ra.action.search" resettable alwaysOn />,
	<ReferenceInput key="categoryId" source="categoryId" reference="categories" alwaysOn>
		<SelectInput optionText="name" translateChoice={false} />
	</ReferenceInput>,
]

const productPath = ({ id }) => `/products/${id}`

const displayStatus = ({ active, stock }) => {
	if (!active) return 'hidden'
	return stock > 0 ? 'onSale' : 'soldOut'
}

/** The whole catalogue, hidden products included. Its filters are stored, so they outlast a visit to a form. */
export const ProductList = () => {
	const { money } = useI18n()
	const { data: categories } = useGetList('categories')
	const columns = {
		product: (product) => (
			<PictureLink to={productPath(product)} picture={product.imageUrls[0]}>
				{product.name}
			</PictureLink>
		),
		category: ({ categoryId }) => categories?.find(({ id }) => id === categoryId)?.name,
		price: ({ cashPrice }) => money(cashPrice),
		creditPrice: (product) => {
			const terms = creditTermsOf(product, 1)
			return terms ? money(terms.creditTotal) : '–'
		},
		stock: ({ stock }) => stock,
		status: (product) => <Status value={displayStatus(product)} />,
	}
	return (
		<CursorList
			storeKey="products.filters"
			filters={FILTERS}
			columns={columns}
			rowPath={productPath}
			addLabel="products.add"
			empty="products.empty"
		/>
	)
}
