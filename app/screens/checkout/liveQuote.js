import { creditTermsOf, parseAmount, quoteCredit } from '@installment-shopping/rules'
import { legacy_createStore as createStore, lruMemoize } from '@reduxjs/toolkit'
import { useState, useSyncExternalStore } from 'react'

const NOTHING_TO_SPLIT = { installment: null, lastInstallment: null }

const quoteOf = (product, choices, typed) => {
	const terms = creditTermsOf(product, choices.qty)
	// Until the buyer types, the down payment follows the minimum.
	const text = typed ?? String(terms.minDown)
	const { value: downPayment, problem } = parseAmount(text)
	return problem
		? { ...terms, ...choices, ...NOTHING_TO_SPLIT, problem, text }
		: { ...quoteCredit(product, { ...choices, downPayment }), text }
}

/** Holds the typed down payment outside React's state, so that a keystroke does not draw the whole screen again. */
export const useTypedAmount = (first) =>
	useState(() => createStore((text, action) => action.text ?? text, first?.toString()))[0]

/** The quote that follows the typing. `read` gives its figures and the field's `text`; `type` replaces that text. */
export const liveQuoteOf = (typed, product, choices) => {
	const quoteFor = lruMemoize((text) => quoteOf(product, choices, text))
	return {
		subscribe: typed.subscribe,
		read: () => quoteFor(typed.getState()),
		type: (text) => typed.dispatch({ type: 'typed', text }),
	}
}

/** A live quote, or the one value that `pick` takes from it. The component is drawn again only when that changes. */
export const useQuote = (live, pick = (quote) => quote) => useSyncExternalStore(live.subscribe, () => pick(live.read()))
