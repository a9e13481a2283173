import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { itemsOf } from '../../api/baseApi'
import { catalogApi, useCategoriesQuery, useOffersQuery, useProductsInfiniteQuery } from '../../api/catalogApi'
import { useCurrentOrdersQuery } from '../../api/ordersApi'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useI18n } from '../../hooks/useI18n'
import { useIsOnline } from '../../hooks/useIsOnline'
import { ROUTES } from '../../routes'
import { SPACE } from '../../theme'
import Card from '../../ui/atoms/Card'
import Icon from '../../ui/atoms/Icon'
import IconButton from '../../ui/atoms/IconButton'
import Text from '../../ui/atoms/Text'
import CategoryChips from '../../ui/CategoryChips'
import EmptyState from '../../ui/EmptyState'
import ProductGrid from '../../ui/ProductGrid'
import Screen from '../../ui/Screen'
import DueCard from './DueCard'
import OfferCarousel from './OfferCarousel'

const selectAllProducts = catalogApi.endpoints.products.select(undefined)

// The query for a category's products, or for all. Offline, a category that is not cached is picked out of all.
const useCategoryProducts = (categoryId) => {
	const query = useProductsInfiniteQuery(categoryId)
	const isOnline = useIsOnline()
	const all = useSelector((state) => selectAllProducts(state).data)
	const picked = useMemo(() => {
		const items = itemsOf(all).filter((product) => product.categoryId === categoryId)
		return items.length > 0 ? { pages: [{ items }] } : undefined
	}, [all, categoryId])
	return query.currentData || isOnline ? query : { ...query, currentData: picked, hasNextPage: false }
}

/** What is due, then the offers and the catalogue. It paints from the device's cache, then refreshes. */
const Home = ({ navigation }) => {
	const { t } = useI18n()
	const [chosenId, setChosenId] = useState()
	const orders = useCurrentOrdersQuery()
	const offers = useOffersQuery()
	const categories = useCategoriesQuery()
	// Staff may delete the chosen category.
	const categoryId = categories.data?.find(({ id }) => id === chosenId)?.id
	const products = useCategoryProducts(categoryId)
	const refetch = () => Promise.all([orders, offers, categories, products].map((query) => query.refetch()))
	const pull = usePullToRefresh({ refetch })

	const header = (
		<>
			<Card label={t('home.search')} onPress={() => navigation.navigate(ROUTES.SEARCH)} style={styles.search}>
				<Icon name="magnifying-glass" tone="muted" />
				<Text tone="muted">{t('home.search')}</Text>
			</Card>
			{orders.data ? <DueCard orders={orders.data} /> : null}
			<OfferCarousel offers={offers.data} onOpen={(productId) => navigation.navigate(ROUTES.PRODUCT, { productId })} />
			<CategoryChips categories={categories.data} value={categoryId} onChange={setChosenId} />
		</>
	)
	const nextStep = categoryId
		? { title: t('home.seeAll'), onPress: () => setChosenId(undefined) }
		: { title: t('home.refresh'), onPress: pull.onRefresh }

	return (
		<Screen
			title={t('common.appName')}
			leave={null}
			scroll={false}
			action={<IconButton icon="user" label={t('account.title')} onPress={() => navigation.navigate(ROUTES.ACCOUNT)} />}
		>
			<ProductGrid
				query={products}
				header={header}
				empty={<EmptyState icon="store" title={t('home.empty')} text={t('home.emptyHint')} action={nextStep} />}
				{...pull}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({
	search: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingVertical: 0, gap: SPACE.block },
})

export default Home
