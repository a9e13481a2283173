import { useCallback } from 'react'
import { useProductsInfiniteQuery } from '../../api/catalogApi'
import { useWords } from '../../hooks/useWords'
import { ROUTES } from '../../routes'
import { SPACE } from '../../theme'
import IconButton from '../../ui/atoms/IconButton'
import EmptyState from '../../ui/EmptyState'
import PagedList from '../../ui/PagedList'
import ProductTile from '../../ui/ProductTile'
import Screen from '../../ui/Screen'

const GRID = { paddingHorizontal: SPACE.md - SPACE.xs }

/** The catalogue. */
const Home = ({ navigation }) => {
	const { t } = useWords()
	const products = useProductsInfiniteQuery()
	const openProduct = useCallback(({ id }) => navigation.navigate(ROUTES.PRODUCT, { productId: id }), [navigation])
	return (
		<Screen
			title={t('common.appName')}
			leave={null}
			scroll={false}
			action={<IconButton icon="user" label={t('account.title')} onPress={() => navigation.navigate(ROUTES.ACCOUNT)} />}
		>
			<PagedList
				query={products}
				numColumns={2}
				contentContainerStyle={GRID}
				renderItem={({ item }) => <ProductTile product={item} onPress={openProduct} />}
				empty={<EmptyState icon="store" title={t('home.empty')} />}
			/>
		</Screen>
	)
}

export default Home
