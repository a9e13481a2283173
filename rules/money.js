import { LIMITS } from './limits.js'
import { plainText, refused } from './typedText.js'

// Rubik has no U+202F, the space that French number formatting would use.
const NO_BREAK_SPACE = '\u00a0'
const WHOLE = 10_000

/** Percentages are worked as whole basis points, since floats get 15% of 99,050 wrong. */
export const toBasisPoints = (percent) => Math.round(percent * 100)

const divide = (dividend, divisor) => (dividend - (dividend % divisor)) / divisor

/** The amount plus a percentage of it, rounded half up. */
export const addPercent = (amount, percent) => divide(amount * (WHOLE + toBasisPoints(percent)) + WHOLE / 2, WHOLE)

/** A percentage of the amount, rounded up. */
export const percentRoundedUp = (amount, percent) => divide(amount * toBasisPoints(percent) + WHOLE - 1, WHOLE)

const groupDigits = (digits, separator) => digits.replace(/\B(?=(\d{3})+$)/g, separator)

/** "25 000" in French, "25,000" in English. */
export const formatAmount = (amount, language) => groupDigits(String(amount), language === 'en' ? ',' : NO_BREAK_SPACE)

/** The amount with its currency. */
export const formatMoney = (amount, language) => `${formatAmount(amount, language)}${NO_BREAK_SPACE}FCFA`

const CURRENCY = /^(f ?cfa|cfa|xof) ?| ?((f|fr|frs|francs?) ?(cfa)?|cfa|xof)\.?$/gi
const SPACED = /^(\d[\d ']*)(?:[.,](\d*))?$/
const PUNCTUATED = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/

/** Reads an amount as people type or paste it. Gives `{ value }` or `{ problem }`, and never guesses. */
export const parseAmount = (input) => {
	const text = plainText(input).replace(/’/g, "'").replace(CURRENCY, '')
	if (text === '') return refused('amount_required')
	const punctuated = PUNCTUATED.exec(text)
	const [whole, decimals = ''] = punctuated ? [punctuated[1], punctuated[3]] : (SPACED.exec(text) ?? []).slice(1)
	if (whole === undefined) return refused('amount_unreadable')
	if (/[1-9]/.test(decimals)) return refused('amount_not_whole')
	if (decimals.length > 2) return refused('amount_unreadable')
	const value = Number(whole.replace(/\D/g, ''))
	return value > LIMITS.maxAmount ? refused('amount_too_large', { max: LIMITS.maxAmount }) : { value }
}

/**
 * What an amount field shows after a keystroke. It groups with spaces in both languages, and leaves text with
 * a comma or a dot alone: "25.0" may be on its way to "25.000".
 */
export const tidyAmountText = (text) => {
	const { value } = parseAmount(text)
	return value !== undefined && /^[\d\s]+$/.test(text) ? groupDigits(String(value), NO_BREAK_SPACE) : text
}
