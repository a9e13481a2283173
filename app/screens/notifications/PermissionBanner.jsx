import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { AppState } from 'react-native'
import { areAlertsAllowed, askForAlerts, openAlertSettings } from '../../device/alerts'
import { useI18n } from '../../hooks/useI18n'
import Notice from '../../ui/Notice'

/** Explains how to turn alerts on, for as long as the system blocks them. */
const PermissionBanner = ({ style }) => {
	const { t } = useI18n()
	const [isAllowed, setIsAllowed] = useState(true)

	useFocusEffect(
		useCallback(() => {
			const check = () => areAlertsAllowed().then(setIsAllowed)
			check()
			const listener = AppState.addEventListener('change', check)
			return () => listener.remove()
		}, []),
	)

	const allow = async () => {
		if (await askForAlerts()) setIsAllowed(true)
		else openAlertSettings()
	}

	return (
		<Notice
			tone="warning"
			icon="bell-slash"
			text={!isAllowed && t('notifications.blocked')}
			action={{ title: t('notifications.allow'), onPress: allow }}
			style={style}
		/>
	)
}

export default PermissionBanner
