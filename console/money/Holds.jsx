import { Stack } from '@mui/material'
import { useI18n } from '../locales/useI18n.js'
import { ActionButton } from '../ui/ActionButton.jsx'
import { CursorList } from '../ui/CursorList.jsx'
import { Hint } from '../ui/Text.jsx'
import { AskAgain } from './AskAgain.jsx'
import { OrderAndBuyer, Source } from './Source.jsx'

const HoldActions = ({ id, paymentId, amount, currency }) => {
	const { t, money, question } = useI18n()
	return (
		<Stack spacing={1}>
			<ActionButton
				size="small"
				variant="contained"
				path={`/staff/holds/${id}/refund`}
				question={question('holds.refund', { amount: money(amount, currency) })}
				doneText={() => t('holds.refund.done')}
			>
				{t('holds.refund.action')}
			</ActionButton>
			{paymentId && <AskAgain paymentId={paymentId} />}
		</Stack>
	)
}

/** Money that an operator took and that no payment could take. */
export const Holds = () => {
	const { t, money, moment } = useI18n()
	const columns = {
		date: ({ createdAt }) => moment(createdAt),
		order: (hold) => <OrderAndBuyer {...hold} />,
		source: ({ operator, transactionId, reference }) => (
			<Source operator={operator} reference={transactionId ?? reference} />
		),
		amount: ({ amount, currency }) => <strong>{money(amount, currency)}</strong>,
		reason: ({ reason }) => t(`holds.reason.${reason}`),
		action: (hold) => <HoldActions {...hold} />,
	}
	return (
		<>
			<Hint>{t('holds.hint')}</Hint>
			<CursorList columns={columns} empty="holds.empty" />
		</>
	)
}
