import { Box, Button, Card, Stack } from '@mui/material'
import { Title, useTranslate } from 'react-admin'
import { Link, useParams } from 'react-router'
import { useShopPages, useShopQuery } from '../api/hooks.js'
import { BuyerActions } from '../buyers/BuyerCredit.jsx'
import { useI18n } from '../locales/useI18n.js'
import { Buyer } from '../ui/Buyer.jsx'
import { ordersPath } from '../ui/links.jsx'
import { Loaded } from '../ui/Loaded.jsx'
import { WrappingRow } from '../ui/Section.jsx'
import { Hint } from '../ui/Text.jsx'
import { Reply } from './Reply.jsx'

const BUBBLES = {
	buyer: { alignSelf: 'start', bgcolor: 'background.default' },
	agent: { alignSelf: 'end', bgcolor: 'secondary.main', color: 'common.white' },
}

const Message = ({ author, text, orderRef, createdAt }) => {
	const { t, moment } = useI18n()
	return (
		<Box sx={{ maxWidth: '80%', px: 1.5, py: 1, borderRadius: 2, ...BUBBLES[author] }}>
			<Box sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>{text}</Box>
			<Box sx={{ typography: 'caption', '& a': { ml: 1, color: 'inherit', display: 'inline-block' } }}>
				{t(`chats.author.${author}`)} · {moment(createdAt)}
				{orderRef && <Link to={ordersPath({ q: orderRef })}>{orderRef}</Link>}
			</Box>
		</Box>
	)
}

const Messages = ({ path }) => {
	const t = useTranslate()
	const query = useShopPages('chats', path)
	// Newest first in a reversed column, which keeps the view at the latest message with no scrolling code.
	return (
		<Stack role="log" direction="column-reverse" tabIndex={0} sx={{ flex: 1, gap: 1, p: 2, overflowY: 'auto' }}>
			<Loaded query={query}>
				{(messages) => messages.map((message) => <Message key={message.id} {...message} />)}
			</Loaded>
			{query.data?.length === 0 && <Hint>{t('chats.noMessages')}</Hint>}
			{query.hasNextPage && (
				<Button loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
					{t('chats.older')}
				</Button>
			)}
		</Stack>
	)
}

/** One buyer's conversation, kept live. Staff may be the first to write. */
export const Conversation = () => {
	const t = useTranslate()
	const { id } = useParams()
	const path = `/staff/chats/${id}/messages`
	return (
		<>
			<Title title="resources.chats.name" />
			<Loaded query={useShopQuery(`/staff/buyers/${id}`)}>
				{(buyer) => (
					<Card
						key={id}
						sx={{ display: 'flex', flexDirection: 'column', mt: 2, maxWidth: 860, height: 'calc(100dvh - 96px)' }}
					>
						<WrappingRow sx={{ p: 2, borderBottom: 1, borderColor: 'divider' }}>
							<Box sx={{ flexGrow: 1 }}>
								<Buyer buyer={buyer} />
							</Box>
							<Button size="small" component={Link} to={ordersPath({ buyerId: id })}>
								{t('buyer.orders')}
							</Button>
							<BuyerActions buyer={buyer} />
						</WrappingRow>
						<Messages path={path} />
						{!buyer.erasedAt && <Reply path={path} />}
					</Card>
				)}
			</Loaded>
		</>
	)
}
