import { useTranslate } from 'react-admin'
import { ActionButton } from '../ui/ActionButton.jsx'

/** Has the shop ask the operator about a payment now. Only the operator's answer changes its status. */
export const AskAgain = ({ paymentId }) => {
	const t = useTranslate()
	return (
		<ActionButton
			size="small"
			path={`/staff/payments/${paymentId}/ask`}
			doneText={({ status }) => t('payments.answer', { status: t(`status.${status}`) })}
		>
			{t('payments.ask')}
		</ActionButton>
	)
}
