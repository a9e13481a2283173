import { Alert } from '@mui/material'
import { useI18n } from '../locales/useI18n.js'
import { Aside } from '../ui/Hint.jsx'
import { ScopedList } from '../ui/ScopedList.jsx'
import { RefundActions } from './RefundActions.jsx'
import { Owner, Reference, Source } from './Source.jsx'

const Why = ({ reason, status, queueReason }) => {
	const { t } = useI18n()
	const why = status === 'owed' && queueReason && t(`refunds.queueReason.${queueReason}`)
	return (
		<>
			{t(`refunds.reason.${reason}`)}
			{why && queueReason === 'unconfirmed' ? (
				<Alert severity="error" sx={{ mt: 0.5, py: 0, border: 2, borderColor: 'error.main', fontWeight: 600 }}>
					{why}
				</Alert>
			) : (
				<Aside>{why}</Aside>
			)}
		</>
	)
}

/** Money owed back: what staff must send, what the shop is sending, and what has gone. */
export const Refunds = () => {
	const { money, moment } = useI18n()
	const transfer = ({ sentAt, transferId }) => (
		<>
			{moment(sentAt)}
			<Reference>{transferId}</Reference>
		</>
	)
	const columnsOf = (scope) => ({
		date: ({ createdAt }) => moment(createdAt),
		order: (refund) => <Owner {...refund} />,
		source: (refund) => <Source {...refund} reference={refund.transactionId ?? refund.paymentId} />,
		amount: ({ amount, currency }) => <strong>{money(amount, currency)}</strong>,
		reason: (refund) => <Why {...refund} />,
		action: scope === 'queued' && ((refund) => <RefundActions refund={refund} />),
		sentOn: scope === 'sent' && transfer,
	})
	return <ScopedList scopes={['queued', 'automatic', 'sent']} columnsOf={columnsOf} />
}
