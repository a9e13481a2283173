import { creditTermsOf } from '@installment-shopping/rules'
import { createContext, useContext, useState } from 'react'
import { quoteTypedAmount } from './purchase'

const QuoteContext = createContext(null)

/** `{ quote, creditProblem, text, setText }`: the down payment as it is typed, and the figures that follow from it. */
export const useQuote = () => useContext(QuoteContext)

/**
 * Holds the typed down payment. The state is here and not in the screen, so that a key draws only the parts that call
 * `useQuote`: drawing the whole screen takes more than twice as long.
 */
const QuoteProvider = ({ product, choices, firstDownPayment, checkCredit, children }) => {
	const { minDown } = creditTermsOf(product, choices.qty)
	// Until the buyer types, the down payment follows the minimum.
	const [typed, setText] = useState(firstDownPayment && firstDownPayment !== minDown ? String(firstDownPayment) : null)
	const text = typed ?? String(minDown)
	const quote = quoteTypedAmount(product, choices, text)
	// An unusable amount is checked as the minimum, so that the notice does not come and go with each key.
	const creditProblem = checkCredit(quote.problem ? { ...quote, downPayment: minDown } : quote)
	return <QuoteContext value={{ quote, creditProblem, text, setText }}>{children}</QuoteContext>
}

export default QuoteProvider
