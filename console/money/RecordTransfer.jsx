import { Alert, Button, TextField } from '@mui/material'
import { useState } from 'react'
import { useAction } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { Facts } from '../ui/Facts.jsx'
import { Question } from '../ui/Question.jsx'
import { Owner, Source } from './Source.jsx'

/** Books a refund that staff sent themselves. The transfer's id stays in the field when that fails. */
export const RecordTransfer = ({ refund }) => {
	const { t, money } = useI18n()
	const [isOpen, setIsOpen] = useState(false)
	const [transferId, setTransferId] = useState('')
	const { mutate, isPending, error } = useAction(`/staff/refunds/${refund.id}/sent`, () => t('refunds.record.done'))
	const source = <Source {...refund} reference={refund.transactionId ?? refund.paymentId} />
	return (
		<>
			<Button variant="contained" size="small" onClick={() => setIsOpen(true)}>
				{t('refunds.record.action')}
			</Button>
			{isOpen && (
				<Question
					title={t('refunds.record.title', { amount: money(refund.amount, refund.currency) })}
					text={t('refunds.record.text')}
					confirm={t('refunds.record.confirm')}
					isBusy={isPending}
					onConfirm={() => mutate({ transferId })}
					onClose={() => setIsOpen(false)}
				>
					{refund.queueReason === 'unconfirmed' && (
						<Alert severity="error" sx={{ border: 2, borderColor: 'error.main', fontWeight: 600 }}>
							{t('refunds.record.mayHaveGone')}
						</Alert>
					)}
					<Facts facts={{ source, order: <Owner {...refund} /> }} />
					<TextField
						label={t('refunds.record.transferId')}
						value={transferId}
						onChange={({ target }) => setTransferId(target.value)}
						error={Boolean(error)}
						helperText={error?.message}
						autoComplete="off"
					/>
				</Question>
			)}
		</>
	)
}
