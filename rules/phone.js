import { OPERATORS } from './operators.js'
import { plainText, refused } from './typedText.js'

/** The country's dialling code, which every stored number starts with. */
export const COUNTRY_CODE = '+225'

/** Reads a number as people type or paste it. Gives `{ value }` as +225 and ten digits, or `{ problem }`. */
export const parsePhone = (input) => {
	const text = plainText(input).replace(/^tel:|[ ./()\p{Dash}]/giu, '')
	if (text === '') return refused('phone_required')
	if (!/^\+?\d*$/.test(text)) return refused('phone_unreadable')
	// No national number starts with 00 or 225, so these can only be a dialling code.
	const national = text.replace(/^(\+|00)?225/, '')
	if (/^(\+|00)\d{3}/.test(national)) return refused('phone_foreign')
	if (national.length === 8) return refused('phone_old_format')
	return /^\d{10}$/.test(national) ? { value: COUNTRY_CODE + national } : refused('phone_length')
}

/** The ten digits after the dialling code. */
export const nationalNumber = (phone) => phone.slice(COUNTRY_CODE.length)

/** "+225 07 00 00 00 01" */
export const formatPhone = (phone) => COUNTRY_CODE + nationalNumber(phone).replace(/\d\d/g, ' $&')

/** Whether a parsed number can be a wallet of that operator. */
export const fitsOperator = (phone, operator) => nationalNumber(phone).startsWith(OPERATORS[operator].prefix)

const MOBILE_PREFIXES = ['01', '05', '07']

/** Like `parsePhone`, for a number that must be able to receive an SMS. */
export const parseMobile = (input) => {
	const parsed = parsePhone(input)
	if (parsed.problem) return parsed
	return MOBILE_PREFIXES.includes(nationalNumber(parsed.value).slice(0, 2)) ? parsed : refused('phone_not_mobile')
}

/** Like `parsePhone`, with the operator's prefix check. */
export const parseWallet = (input, operator) => {
	const parsed = parsePhone(input)
	return parsed.problem || fitsOperator(parsed.value, operator) ? parsed : refused('wallet_prefix', { operator })
}

/** The only form in which a wallet number is ever kept. */
export const maskWallet = (phone) => `•••• ${phone.slice(-4)}`
