import { StyleSheet } from 'react-native'
import { useIsOnline } from '../hooks/useIsOnline'
import { useI18n } from '../hooks/useI18n'
import { SPACE } from '../theme'
import Notice from './Notice'

/** Says that the app is offline and, if the screen `hasData`, that it may be old. It leaves by itself. */
const OfflineBanner = ({ hasData }) => {
	const { t } = useI18n()
	const text = t(hasData ? 'common.offline' : 'common.offlineNoData')
	return useIsOnline() ? null : <Notice tone="warning" icon="wifi" text={text} style={styles.banner} />
}

const styles = StyleSheet.create({
	banner: { marginHorizontal: SPACE.md, marginBottom: SPACE.sm, paddingVertical: SPACE.sm },
})

export default OfflineBanner
