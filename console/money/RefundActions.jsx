import { Box, Stack } from '@mui/material'
import { useMember } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { ActionButton } from '../ui/ActionButton.jsx'
import { Caption } from '../ui/Text.jsx'
import { RecordTransfer } from './RecordTransfer.jsx'

/** Who has a refund, and what this member of staff may do with it. Only the one who took it is offered to record it. */
export const RefundActions = ({ refund }) => {
	const { t, moment, question } = useI18n()
	const { id, takenBy: name, takenAt } = refund
	const isMine = name === useMember()?.username
	const button = (move, path, props) => (
		<ActionButton
			key={`${move} ${name}`}
			size="small"
			path={`/staff/refunds/${id}/${path}`}
			doneText={() => t(`refunds.${move}.done`)}
			{...props}
		>
			{t(`refunds.${move}.action`)}
		</ActionButton>
	)
	if (!name) return button('take', 'take', { variant: 'contained' })
	return (
		<Stack spacing={1} sx={{ minWidth: 140 }}>
			<Box sx={{ fontWeight: 600, color: isMine ? 'success.main' : 'warning.main' }}>
				{t(isMine ? 'refunds.mine' : 'refunds.theirs', { name })}
				<Caption>{moment(takenAt)}</Caption>
			</Box>
			{isMine && <RecordTransfer refund={refund} />}
			{isMine
				? button('giveBack', 'give-back', { question: question('refunds.giveBack') })
				: button('takeOver', 'take', {
						question: question('refunds.takeOver', { name }),
						body: { from: name },
						color: 'warning',
					})}
		</Stack>
	)
}
