import { useIsOwner } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { ScopedList } from '../ui/ScopedList.jsx'
import { Caption } from '../ui/Text.jsx'
import { CorrectTransfer, MayHaveGone } from './RecordTransfer.jsx'
import { RefundActions } from './RefundActions.jsx'
import { OrderAndBuyer, Reference, RefundSource } from './Source.jsx'

/** Why the money is owed, and why staff must send it. */
const RefundReason = ({ refund: { reason, status, queueReason, refusalReason, operatorNote } }) => {
	const { t } = useI18n()
	const QueueReason = queueReason === 'unconfirmed' ? MayHaveGone : Caption
	return (
		<>
			{t(`refunds.reason.${reason}`)}
			{status === 'owed' && queueReason && (
				<>
					<QueueReason>{t(`refunds.queueReason.${queueReason}`)}</QueueReason>
					{refusalReason && <Caption>{t(`refunds.refusalReason.${refusalReason}`)}</Caption>}
					{operatorNote && <Reference>{operatorNote}</Reference>}
				</>
			)}
		</>
	)
}

/** Money owed back: what staff must send, what the shop is sending, and what has gone. */
export const Refunds = () => {
	const { t, money, moment } = useI18n()
	const isOwner = useIsOwner()
	const mayHandle = (refund) => isOwner || !refund.ownerOnly
	const transfer = ({ sentAt, transferId }) => (
		<>
			{moment(sentAt)}
			<Reference>{transferId}</Reference>
		</>
	)
	const actions = {
		queued: (refund) =>
			mayHandle(refund) ? <RefundActions refund={refund} /> : <Caption>{t('refunds.ownerOnly')}</Caption>,
		sent: (refund) => refund.queueReason && mayHandle(refund) && <CorrectTransfer refund={refund} />,
	}
	const columnsFor = (scope) => ({
		date: ({ createdAt }) => moment(createdAt),
		order: (refund) => <OrderAndBuyer {...refund} />,
		source: (refund) => refund.operator && <RefundSource refund={refund} />,
		amount: ({ amount, currency }) => <strong>{money(amount, currency)}</strong>,
		reason: (refund) => <RefundReason refund={refund} />,
		sentOn: scope === 'sent' && transfer,
		action: actions[scope],
	})
	return <ScopedList scopes={['queued', 'automatic', 'sent']} columnsFor={columnsFor} />
}
