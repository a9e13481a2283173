import { Link } from 'react-admin'
import { useI18n } from '../locales/useI18n.js'
import { Buyer } from '../ui/Buyer.jsx'
import { CursorList } from '../ui/CursorList.jsx'
import { chatPath } from '../ui/links.jsx'
import { Status } from '../ui/Status.jsx'

const TWO_LINES = {
	display: '-webkit-box',
	WebkitBoxOrient: 'vertical',
	WebkitLineClamp: 2,
	overflow: 'hidden',
	overflowWrap: 'anywhere',
}

/** Conversations, unanswered first. */
export const ChatList = () => {
	const { moment } = useI18n()
	const columns = {
		buyer: ({ buyer }) => <Buyer buyer={buyer} />,
		lastMessage: (chat) => (
			<Link to={chatPath(chat)} sx={TWO_LINES}>
				{chat.lastText}
			</Link>
		),
		date: ({ lastAt }) => moment(lastAt),
		status: ({ unanswered }) => <Status value={unanswered ? 'unanswered' : 'answered'} />,
	}
	return <CursorList columns={columns} rowPath={chatPath} empty="chats.empty" />
}
