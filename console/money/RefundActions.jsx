import { Box, Stack } from '@mui/material'
import { session } from '../api/client.js'
import { useI18n } from '../locales/useI18n.js'
import { ActionButton } from '../ui/ActionButton.jsx'
import { Aside } from '../ui/Hint.jsx'
import { RecordTransfer } from './RecordTransfer.jsx'

/** Who has a refund, and what this member of staff may do with it. Only the one who took it is offered to record it. */
export const RefundActions = ({ refund }) => {
	const { t, moment } = useI18n()
	const { id, takenBy: name, takenAt } = refund
	const isMine = name === session.read()?.username
	const question = (move) =>
		Object.fromEntries(['title', 'text', 'confirm'].map((part) => [part, t(`refunds.${move}.${part}`, { name })]))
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
				<Aside>{moment(takenAt)}</Aside>
			</Box>
			{isMine && <RecordTransfer refund={refund} />}
			{isMine
				? button('giveBack', 'give-back', { question: question('giveBack') })
				: button('takeOver', 'take', { question: question('takeOver'), body: { from: name }, color: 'warning' })}
		</Stack>
	)
}
