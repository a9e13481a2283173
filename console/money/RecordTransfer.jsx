import { Alert, Button } from '@mui/material'
import { useI18n } from '../locales/useI18n.js'
import { Facts } from '../ui/Facts.jsx'
import { FormButton } from '../ui/FormButton.jsx'
import { OrderAndBuyer, RefundSource } from './Source.jsx'

/** The warning on a refund that the shop tried to send and got no answer about. */
export const MayHaveGone = ({ children }) => (
	<Alert severity="error" sx={{ mt: 0.5, py: 0, border: 2, borderColor: 'error.main', fontWeight: 600 }}>
		{children}
	</Alert>
)

/** The form for a transfer's id. An id that another refund has is accepted only after a second, deliberate press. */
const TransferForm = ({ refund, name, path, warning, ...props }) => {
	const { t, money, question } = useI18n()
	const offerSharing = ({ error, send }) =>
		error?.body?.code === 'transfer_used' && (
			<Button variant="outlined" color="warning" onClick={() => send({ isShared: true })}>
				{t('refunds.shared')}
			</Button>
		)
	return (
		<FormButton
			size="small"
			action={{ path: `/staff/refunds/${refund.id}/${path}`, doneText: () => t(`refunds.${name}.done`) }}
			question={question(`refunds.${name}`, { amount: money(refund.amount, refund.currency) })}
			fields={{
				transferId: {
					label: t('refunds.transferId'),
					help: t('refunds.transferHelp'),
					initial: refund.transferId ?? '',
				},
			}}
			above={
				<>
					{warning && <MayHaveGone>{warning}</MayHaveGone>}
					<Facts
						facts={{
							source: refund.operator && <RefundSource refund={refund} />,
							order: <OrderAndBuyer {...refund} />,
						}}
					/>
				</>
			}
			below={offerSharing}
			{...props}
		>
			{t(`refunds.${name}.action`)}
		</FormButton>
	)
}

/** Books a refund that staff sent themselves. */
export const RecordTransfer = ({ refund }) => {
	const { t } = useI18n()
	const warning = refund.queueReason === 'unconfirmed' && t('refunds.record.mayHaveGone')
	return <TransferForm refund={refund} name="record" path="sent" variant="contained" warning={warning} />
}

/** Replaces a transfer id that was mistyped. */
export const CorrectTransfer = ({ refund }) => (
	<TransferForm
		refund={refund}
		name="correct"
		path="correct"
		toBody={(values) => ({ ...values, from: refund.transferId })}
	/>
)
