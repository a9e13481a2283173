import { useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { useCategoriesQuery, useSearchProductsInfiniteQuery } from '../../api/catalogApi'
import { useI18n } from '../../hooks/useI18n'
import { SPACE } from '../../theme'
import Button from '../../ui/atoms/Button'
import Field from '../../ui/atoms/Field'
import Icon from '../../ui/atoms/Icon'
import MoneyField from '../../ui/atoms/MoneyField'
import Row from '../../ui/atoms/Row'
import CategoryChips from '../../ui/CategoryChips'
import EmptyState from '../../ui/EmptyState'
import ProductGrid from '../../ui/ProductGrid'
import Screen from '../../ui/Screen'
import { useFilters } from './useFilters'

// A browser counts any scroll as a drag, even the one that new results cause.
const DISMISS = Platform.select({ native: 'on-drag' })

/** Finds products by their words, category and cash price. */
const Search = () => {
	const { t } = useI18n()
	const filters = useFilters()
	const [hasPrices, setHasPrices] = useState(false)
	const categories = useCategoriesQuery(undefined, { refetchOnMountOrArgChange: false })
	const results = useSearchProductsInfiniteQuery(filters.applied)
	// With no results, the button stands under the message instead.
	const canClear = filters.isFiltering && results.currentData?.pages[0].items.length !== 0

	const header = (
		<>
			<Field
				autoFocus
				label={t('search.text')}
				placeholder={t('search.example')}
				enterKeyHint="search"
				autoCorrect={false}
				prefix={<Icon name="magnifying-glass" tone="muted" />}
				{...filters.field('q')}
			/>
			<CategoryChips
				categories={categories.data}
				value={filters.typed.categoryId}
				onChange={filters.set('categoryId')}
			/>
			{hasPrices ? (
				<Row style={styles.prices}>
					{['minPrice', 'maxPrice'].map((name) => (
						<MoneyField
							key={name}
							label={t(`search.${name}`)}
							variant="input"
							placeholder="FCFA"
							suffix={null}
							style={styles.price}
							{...filters.field(name)}
						/>
					))}
				</Row>
			) : null}
			{!hasPrices || canClear ? (
				<Row spread style={styles.links}>
					{hasPrices ? null : (
						<Button variant="link" icon="sliders" title={t('search.byPrice')} onPress={() => setHasPrices(true)} />
					)}
					{canClear ? (
						<Button variant="link" title={t('search.clear')} onPress={filters.clear} style={styles.clear} />
					) : null}
				</Row>
			) : null}
		</>
	)
	const empty = filters.isFiltering ? (
		<EmptyState
			icon="magnifying-glass"
			title={t('search.empty')}
			text={t('search.emptyHint')}
			action={{ title: t('search.clear'), onPress: filters.clear }}
		/>
	) : (
		<EmptyState icon="store" title={t('home.empty')} text={t('home.emptyHint')} />
	)

	return (
		<Screen title={t('search.title')} scroll={false} hasData={Boolean(results.currentData)}>
			<ProductGrid query={results} header={header} empty={empty} keyboardDismissMode={DISMISS} />
		</Screen>
	)
}

const styles = StyleSheet.create({
	prices: { alignItems: 'flex-start' },
	price: { flex: 1 },
	links: { marginVertical: -SPACE.sm },
	clear: { marginLeft: 'auto' },
})

export default Search
