import { StyleSheet, View } from 'react-native'
import { useI18n } from '../hooks/useI18n'
import { SPACE } from '../theme'
import EmptyState from './EmptyState'
import { RecordSkeleton } from './Skeletons'

/** Stands in for a query that has no data yet: a `skeleton`, then its error, with a retry if one can help. */
const QueryState = ({ query: { error, isFetching, refetch }, skeleton = <RecordSkeleton /> }) => {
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
			{skeleton}
		</View>
	)
}

const styles = StyleSheet.create({ loading: { gap: SPACE.block } })

export default QueryState
