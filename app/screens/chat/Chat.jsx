import { useWords } from '../../hooks/useWords'
import Screen from '../../ui/Screen'

/** The Chat tab. */
const Chat = () => {
	const { t } = useWords()
	return <Screen title={t('common.tabs.Chat')} leave={null} />
}

export default Chat
