import { useIsOnline } from '../hooks/useIsOnline'
import { useWords } from '../hooks/useWords'
import Text from './atoms/Text'

/** Stands above Buy and Pay buttons, to say why they are disabled. */
const OfflineNotice = () => {
	const { t } = useWords()
	return useIsOnline() ? null : (
		<Text variant="caption" tone="muted" center>
			{t('common.offlineMoney')}
		</Text>
	)
}

export default OfflineNotice
