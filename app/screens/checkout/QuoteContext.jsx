import { creditTermsOf, parseAmount, quoteCredit } from '@installment-shopping/rules'
import { createContext, useContext, useState } from 'react'

const QuoteContext = createContext(null)

const NOTHING_TO_SPLIT = { installment: null, lastInstallment: null }

/** `{ quote, text, setText }`: the down payment as typed, and the figures that follow from it. */
export const useQuote = () => useContext(QuoteContext)

/** Holds the typed down payment, so that a keystroke draws again only what shows a figure, and not the whole screen. */
export const QuoteProvider = ({ product, qty, plan, firstDownPayment, children }) => {
	// Until the buyer types, the down payment follows the minimum.
	const [typed, setText] = useState(firstDownPayment?.toString())
	const terms = creditTermsOf(product, qty)
	const text = typed ?? String(terms.minDown)
	const { value: downPayment, problem } = parseAmount(text)
	const quote = problem
		? { ...terms, ...plan, ...NOTHING_TO_SPLIT, problem }
		: quoteCredit(product, { qty, ...plan, downPayment })
	return <QuoteContext value={{ quote, text, setText }}>{children}</QuoteContext>
}
