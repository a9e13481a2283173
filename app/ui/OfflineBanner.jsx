import { StyleSheet } from 'react-native'
import { useIsOnline } from '../hooks/useIsOnline'
import { useI18n } from '../hooks/useI18n'
import { SPACE } from '../theme'
import Notice from './Notice'

/** Says that what is on show may be old. It leaves by itself. */
const OfflineBanner = () => {
	const { t } = useI18n()
	return useIsOnline() ? null : <Notice tone="warning" icon="wifi" text={t('common.offline')} style={styles.banner} />
}

const styles = StyleSheet.create({
	banner: { marginHorizontal: SPACE.md, marginBottom: SPACE.sm, paddingVertical: SPACE.sm },
})

export default OfflineBanner
