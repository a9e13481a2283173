import { useSelector } from 'react-redux'
import { useUpdateProfileMutation } from '../../api/accountApi'
import { useI18n } from '../../hooks/useI18n'
import { selectUser } from '../../store/user'
import Notice from '../../ui/Notice'
import Screen from '../../ui/Screen'
import SwitchRow from '../../ui/SwitchRow'
import PermissionBanner from './PermissionBanner'

const FIELDS = { order_status: 'notifyOrders', reminder: 'notifyReminders', offer: 'notifyOffers' }

// The knob moves at once, and moves back if the server does not take the change.
const Toggle = ({ type }) => {
	const { t, failure } = useI18n()
	const field = FIELDS[type]
	const saved = useSelector((state) => Boolean(selectUser(state)?.[field]))
	const [updateProfile, { isLoading, originalArgs, error }] = useUpdateProfileMutation()
	return (
		<>
			<SwitchRow
				title={t(`notifications.types.${type}`)}
				detail={t(`notifications.settings.${type}`)}
				value={isLoading ? originalArgs[field] : saved}
				onChange={(isOn) => updateProfile({ [field]: isOn })}
			/>
			<Notice text={error && failure(error)} />
		</>
	)
}

/** The three toggles. Each is saved as it is switched. */
const NotificationSettings = () => {
	const { t } = useI18n()
	return (
		<Screen title={t('notifications.settings.title')}>
			<PermissionBanner />
			{Object.keys(FIELDS).map((type) => (
				<Toggle key={type} type={type} />
			))}
		</Screen>
	)
}

export default NotificationSettings
