import { useI18n } from '../locales/useI18n.js'
import { ScopedList } from '../ui/ScopedList.jsx'
import { AskAgain } from './AskAgain.jsx'
import { OrderAndBuyer, Source } from './Source.jsx'

/** The columns of a list of pending payments, with what can be done about each. */
export const usePaymentColumns = (action) => {
	const { money, moment } = useI18n()
	return {
		date: ({ createdAt }) => moment(createdAt),
		order: (payment) => <OrderAndBuyer {...payment} />,
		source: (payment) => <Source {...payment} reference={payment.providerRef} />,
		amount: ({ amount }) => money(amount),
		action,
	}
}

/** Payments that the operator has not decided. */
export const Payments = () => {
	const columns = usePaymentColumns(({ id }) => <AskAgain paymentId={id} />)
	return <ScopedList scopes={['unresolved', 'pending']} columnsFor={() => columns} />
}
