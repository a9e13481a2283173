import { useI18n } from '../locales/useI18n.js'
import { Status } from '../ui/Status.jsx'
import { Alarming } from '../ui/Text.jsx'

/** What is late on an order and since when, or nothing. */
export const Arrears = ({ order: { arrears, daysLate } }) => {
	const { t, money } = useI18n()
	if (arrears === 0) return null
	return (
		<Alarming>
			<div>{money(arrears)}</div>
			{t('orders.daysLate', { smart_count: daysLate })}
		</Alarming>
	)
}

/** How a credit stands. A closed order says how it ended, since "Completed" would read as paid. */
export const CreditStatus = ({ order: { closedAs, creditStatus } }) =>
	(closedAs || creditStatus) && <Status value={closedAs ?? creditStatus} />
