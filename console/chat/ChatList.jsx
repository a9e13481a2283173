import { Link } from 'react-admin'
import { useI18n } from '../locales/useI18n.js'
import { Buyer } from '../ui/Buyer.jsx'
import { CursorList } from '../ui/CursorList.jsx'
import { Status } from '../ui/Status.jsx'

const TWO_LINES = {
	display: '-webkit-box',
	WebkitBoxOrient: 'vertical',
	WebkitLineClamp: 2,
	overflow: 'hidden',
	overflowWrap: 'anywhere',
}

const pathOf = ({ id }) => `/chats/${id}/show`

/** Conversations, unanswered first. */
export const ChatList = () => {
	const { moment } = useI18n()
	const columns = {
		buyer: ({ buyer }) => <Buyer buyer={buyer} />,
		lastMessage: (chat) => (
			<Link to={pathOf(chat)} sx={TWO_LINES}>
				{chat.lastText}
			</Link>
		),
		date: ({ lastAt }) => moment(lastAt),
		status: ({ unanswered }) => <Status value={unanswered ? 'unanswered' : 'answered'} />,
	}
	return <CursorList columns={columns} linkOf={pathOf} empty="chats.empty" />
}
