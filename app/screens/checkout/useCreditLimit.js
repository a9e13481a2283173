import { findCreditProblem } from '@installment-shopping/rules'
import { useCreditQuery } from '../../api/purchasesApi'

// The product, the simulator and Checkout follow each other closely, and a refused order refreshes the answer.
const FROM_THE_LAST_MINUTE = { refetchOnMountOrArgChange: 60 }

/**
 * Gives a function from a quote to the reason why this buyer cannot have it, or null. Until the server answers it
 * finds none: the server checks again when the order is placed.
 */
export const useCreditLimit = (unpaidOrder) => {
	const { data: credit } = useCreditQuery(undefined, FROM_THE_LAST_MINUTE)
	if (!credit) return () => null
	// The new order takes the place of the unpaid one, so that one must not count twice.
	const freed = credit.unpaid.find(({ orderId }) => orderId === unpaidOrder?.id)?.financed ?? 0
	const available = Math.max(0, credit.ceiling - credit.owed + freed)
	return (quote) => findCreditProblem({ ...credit, available }, quote)
}
