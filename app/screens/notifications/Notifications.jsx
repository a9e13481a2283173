import { useWords } from '../../hooks/useWords'
import Screen from '../../ui/Screen'

/** The Notifications tab. */
const Notifications = () => {
	const { t } = useWords()
	return <Screen title={t('common.tabs.Notifications')} leave={null} />
}

export default Notifications
