import { Box, Button, Card, Stack } from '@mui/material'
import { useInfiniteQuery } from '@tanstack/react-query'
import { Title, useTranslate } from 'react-admin'
import { Link, useParams } from 'react-router'
import { useReading, useShop } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { Buyer } from '../ui/Buyer.jsx'
import { Loaded } from '../ui/Loaded.jsx'
import { Reply } from './Reply.jsx'

const BUBBLES = {
	buyer: { alignSelf: 'start', bgcolor: 'background.default' },
	agent: { alignSelf: 'end', bgcolor: 'secondary.main', color: 'common.white' },
}

const ordersMatching = (q) => `/orders?${new URLSearchParams({ filter: JSON.stringify({ q }) })}`

const Message = ({ author, text, orderRef, createdAt }) => {
	const { t, moment } = useI18n()
	return (
		<Box sx={{ maxWidth: '80%', px: 1.5, py: 1, borderRadius: 2, ...BUBBLES[author] }}>
			<Box sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>{text}</Box>
			<Box sx={{ typography: 'caption', '& a': { ml: 1, color: 'inherit', display: 'inline-block' } }}>
				{t(`chats.author.${author}`)} · {moment(createdAt)}
				{orderRef && <Link to={ordersMatching(orderRef)}>{orderRef}</Link>}
			</Box>
		</Box>
	)
}

const Messages = ({ path }) => {
	const [t, call] = [useTranslate(), useShop()]
	const reading = useInfiniteQuery({
		queryKey: ['chats', path],
		queryFn: ({ pageParam }) => call('GET', path, { query: { cursor: pageParam } }),
		initialPageParam: null,
		getNextPageParam: ({ next }) => next,
		gcTime: 0,
	})
	// Newest first in a reversed column, which keeps the view at the latest message with no scrolling code.
	return (
		<Stack role="log" direction="column-reverse" tabIndex={0} sx={{ flex: 1, gap: 1, p: 2, overflowY: 'auto' }}>
			<Loaded reading={reading}>
				{({ pages }) => pages.flatMap(({ items }) => items).map((message) => <Message key={message.id} {...message} />)}
			</Loaded>
			{reading.hasNextPage && (
				<Button loading={reading.isFetchingNextPage} onClick={() => reading.fetchNextPage()}>
					{t('chats.older')}
				</Button>
			)}
		</Stack>
	)
}

/** One buyer's conversation, kept live. */
export const Conversation = () => {
	const [t, { id }] = [useTranslate(), useParams()]
	const path = `/staff/chats/${id}/messages`
	return (
		<>
			<Title title="resources.chats.name" />
			<Loaded reading={useReading(`/staff/chats/${id}`)}>
				{({ buyer }) => (
					<Card sx={{ display: 'flex', flexDirection: 'column', mt: 2, maxWidth: 860, height: 'calc(100dvh - 96px)' }}>
						<Stack
							direction="row"
							sx={{ p: 2, justifyContent: 'space-between', borderBottom: 1, borderColor: 'divider' }}
						>
							<div>
								<Buyer buyer={buyer} />
							</div>
							{buyer.phone && (
								<Button component={Link} to={ordersMatching(buyer.phone)}>
									{t('chats.orders')}
								</Button>
							)}
						</Stack>
						<Messages path={path} />
						<Reply key={path} path={path} />
					</Card>
				)}
			</Loaded>
		</>
	)
}
