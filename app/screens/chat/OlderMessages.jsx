import { useLazyOlderMessagesQuery } from '../../api/chatApi'
import { useI18n } from '../../hooks/useI18n'
import Button from '../../ui/atoms/Button'
import Notice from '../../ui/Notice'

/** Fetches the messages that came `before` the oldest one held. The chat's slice takes them in. */
const OlderMessages = ({ before }) => {
	const { t, failure } = useI18n()
	const [fetchOlder, { isFetching, error }] = useLazyOlderMessagesQuery({ refetchOnFocus: false })
	return (
		<>
			<Notice text={error && !isFetching && failure(error)} />
			<Button variant="link" title={t('chat.older')} loading={isFetching} onPress={() => fetchOlder(before)} />
		</>
	)
}

export default OlderMessages
