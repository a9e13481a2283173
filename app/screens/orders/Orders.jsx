import { useWords } from '../../hooks/useWords'
import Screen from '../../ui/Screen'

/** The Orders tab. */
const Orders = () => {
	const { t } = useWords()
	return <Screen title={t('common.tabs.Orders')} leave={null} />
}

export default Orders
