import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { ROUTES } from '../routes'
import { SPACE } from '../theme'
import PagedList from './PagedList'
import ProductCard from './ProductCard'
import { ProductsSkeleton } from './Skeletons'

// Each tile brings a margin of its own.
const GRID = { paddingHorizontal: SPACE.md - SPACE.xs }

/** A paged query's products in two columns, under a `header` that scrolls with them. */
const ProductGrid = ({ header, ...props }) => {
	const navigation = useNavigation()
	const open = useCallback(({ id }) => navigation.navigate(ROUTES.PRODUCT, { productId: id }), [navigation])
	const renderItem = useCallback(({ item }) => <ProductCard product={item} onPress={open} />, [open])
	return (
		<PagedList
			numColumns={2}
			contentContainerStyle={GRID}
			skeleton={<ProductsSkeleton />}
			renderItem={renderItem}
			ListHeaderComponent={<View style={styles.header}>{header}</View>}
			{...props}
		/>
	)
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm, gap: SPACE.block } })

export default ProductGrid
