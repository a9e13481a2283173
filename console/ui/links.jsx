import { formatPhone } from '@installment-shopping/rules'
import ContentCopy from '@mui/icons-material/ContentCopy'
import { Box, IconButton, Link as ExternalLink } from '@mui/material'
import { Link, useNotify, useTranslate } from 'react-admin'

/** The path of an order's page. */
export const orderPath = ({ id }) => `/orders/${id}/show`

/** The path of the order list under those filters of `GET /staff/orders`. */
export const ordersPath = (filter) => `/orders?${new URLSearchParams({ filter: JSON.stringify(filter) })}`

/** The path of the conversation with a buyer. */
export const chatPath = ({ id }) => `/chats/${id}/show`

/** An order's reference, leading to its page. */
export const OrderLink = ({ order }) => (
	<Link to={orderPath(order)} sx={{ whiteSpace: 'nowrap', fontWeight: 500 }}>
		{order.ref}
	</Link>
)

/** A number that calls when it is pressed, and a button that copies it. */
export const PhoneLink = ({ phone }) => {
	const t = useTranslate()
	const notify = useNotify()
	const copy = () =>
		navigator.clipboard.writeText(phone).then(
			() => notify('common.copied'),
			() => notify('common.notCopied', { type: 'error' }),
		)
	return (
		<Box sx={{ whiteSpace: 'nowrap' }}>
			<ExternalLink href={`tel:${phone}`} underline="hover" draggable={false}>
				{formatPhone(phone)}
			</ExternalLink>
			<IconButton aria-label={t('common.copy', { phone: formatPhone(phone) })} onClick={copy} sx={{ my: -1 }}>
				<ContentCopy sx={{ fontSize: 15 }} />
			</IconButton>
		</Box>
	)
}
