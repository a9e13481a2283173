import { useIsOnline } from '../hooks/useIsOnline'
import { useI18n } from '../hooks/useI18n'
import Text from './atoms/Text'

/** Stands above Buy and Pay buttons, to say why they are disabled. */
const OfflineNotice = () => {
	const { t } = useI18n()
	return useIsOnline() ? null : (
		<Text variant="caption" tone="muted" center>
			{t('common.offlineMoney')}
		</Text>
	)
}

export default OfflineNotice
