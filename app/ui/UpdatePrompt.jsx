import { useState } from 'react'
import { useNeedsUpdate } from '../api/sellerApi'
import { openUpdate } from '../device/appStore'
import { useI18n } from '../hooks/useI18n'
import ConfirmDialog from './ConfirmDialog'

/** Asks for an update, once at each start, when the app is older than the shop accepts. Orders stay readable behind it. */
const UpdatePrompt = () => {
	const { t } = useI18n()
	const needsUpdate = useNeedsUpdate({ refresh: true })
	const [isDismissed, setIsDismissed] = useState(false)
	if (!needsUpdate || isDismissed) return null
	return (
		<ConfirmDialog
			visible
			title={t('common.update.title')}
			text={t('common.update.text')}
			confirm={{ variant: 'primary', title: t('common.update.action'), onPress: openUpdate }}
			dismissTitle={t('common.update.later')}
			onDismiss={() => setIsDismissed(true)}
		/>
	)
}

export default UpdatePrompt
