import { StyleSheet, View } from 'react-native'
import { useI18n } from '../hooks/useI18n'
import { SPACE } from '../theme'
import Skeleton from './atoms/Skeleton'
import EmptyState from './EmptyState'

/** Stands in for a query that has no data yet: skeletons while it loads, then its error, with a retry if one can help. */
const QueryState = ({ query: { error, isFetching, refetch } }) => {
	const { t, failure } = useI18n()
	if (error && !isFetching) {
		return (
			<EmptyState
				icon="circle-exclamation"
				title={t('common.loadFailed')}
				text={failure(error)}
				action={error.status !== 404 && { title: t('common.retry'), onPress: () => refetch() }}
			/>
		)
	}
	return (
		<View accessible role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
			{[136, 72, 72].map((height, position) => (
				<Skeleton key={position} height={height} />
			))}
		</View>
	)
}

const styles = StyleSheet.create({ loading: { gap: SPACE.md } })

export default QueryState
