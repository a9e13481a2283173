import { useNeedsUpdate } from '../api/sellerApi'
import { openUpdate } from '../device/appStore'
import { useIsOnline } from '../hooks/useIsOnline'
import { useI18n } from '../hooks/useI18n'
import Button from './atoms/Button'
import Text from './atoms/Text'

/** Stands above Buy and Pay buttons, to say why they are disabled: the app is offline, or too old. */
const OfflineNotice = () => {
	const { t } = useI18n()
	const isOnline = useIsOnline()
	if (useNeedsUpdate()) return <Button variant="link" title={t('common.update.toPay')} onPress={openUpdate} />
	return isOnline ? null : (
		<Text variant="caption" tone="muted" center>
			{t('common.offlineMoney')}
		</Text>
	)
}

export default OfflineNotice
