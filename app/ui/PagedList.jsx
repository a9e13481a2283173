import { FlashList } from '@shopify/flash-list'
import { useMemo } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { itemsOf } from '../api/baseApi'
import { usePullToRefresh } from '../hooks/usePullToRefresh'
import { useI18n } from '../hooks/useI18n'
import { SPACE, useTheme } from '../theme'
import Button from './atoms/Button'
import QueryState from './QueryState'
import { RowsSkeleton } from './Skeletons'

const idOf = ({ id }) => id

// A new first row must come into sight, where FlashList would by default keep the old one in place.
const FOLLOW_THE_TOP = { disabled: true }

const NextPage = ({ query }) => {
	const { t } = useI18n()
	const { colors } = useTheme()
	if (query.isFetchingNextPage) return <ActivityIndicator color={colors.accent} style={styles.spinner} />
	return query.hasNextPage ? (
		<Button variant="link" title={t('common.more')} onPress={() => query.fetchNextPage()} />
	) : null
}

/**
 * The rows of a query, with its `skeleton`, error and `empty` states, pull to refresh and further pages. `items`
 * replaces the query's own rows.
 */
const PagedList = ({ query, items, skeleton = <RowsSkeleton />, empty, contentContainerStyle, ...props }) => {
	const { bottom } = useSafeAreaInsets()
	const pull = usePullToRefresh(query)
	const rows = useMemo(() => items ?? itemsOf(query.currentData), [items, query.currentData])
	return (
		<FlashList
			data={rows}
			keyExtractor={idOf}
			{...pull}
			onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
			maintainVisibleContentPosition={FOLLOW_THE_TOP}
			keyboardShouldPersistTaps="handled"
			ListEmptyComponent={query.currentData ? empty : <QueryState query={query} skeleton={skeleton} />}
			ListFooterComponent={<NextPage query={query} />}
			contentContainerStyle={{
				paddingHorizontal: SPACE.md,
				paddingBottom: bottom + SPACE.md,
				...contentContainerStyle,
			}}
			{...props}
		/>
	)
}

const styles = StyleSheet.create({ spinner: { margin: SPACE.md } })

export default PagedList
