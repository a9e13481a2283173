import { formatAmount, formatMoney } from '../money.js'
import { OPERATORS } from '../operators.js'

const amount = (value) => formatAmount(value, 'en')
const money = (value) => formatMoney(value, 'en')
const KINDS = { cash_full: 'its cash price', down_payment: 'its down payment', installment: 'an installment' }

export default {
	problems: {
		field_required: 'This field is required.',
		field_invalid: 'This value is not valid.',
		field_too_long: ({ limit }) => `Use at most ${amount(limit)} characters.`,
		field_too_many: ({ limit }) => `Give at most ${limit} values.`,
		field_repeated: 'A value appears twice.',
		field_too_small: ({ limit }) => `Minimum ${amount(limit)}`,
		field_too_large: ({ limit }) => `Maximum ${amount(limit)}`,
		field_not_whole: 'Enter a whole number.',
		field_not_number: 'Enter a number.',
		field_not_text: 'This value must be text.',
		field_not_listed: ({ choices }) => `Choose one of: ${choices.filter(Boolean).join(', ')}.`,
		field_control_characters: 'This text holds an invisible control character. Type it again.',
		amount_required: 'Enter an amount.',
		amount_unreadable: 'Write the amount in digits, like 25 000.',
		amount_not_whole: 'FCFA has no decimals. Enter a whole amount.',
		amount_too_large: ({ max }) => `Maximum ${amount(max)}`,
		phone_required: 'Enter a phone number.',
		phone_unreadable: 'A phone number holds only digits.',
		phone_foreign: 'Only Côte d’Ivoire numbers (+225) are accepted.',
		phone_old_format: 'This is an old 8-digit number. Add 01, 05 or 07 in front to make 10 digits.',
		phone_not_mobile: 'Use a mobile number: it starts with 01, 05 or 07.',
		phone_length: 'The number must have 10 digits after +225.',
		wallet_prefix: ({ operator }) => `${OPERATORS[operator].name} numbers start with ${OPERATORS[operator].prefix}.`,
		code_length: 'The code has 6 digits.',
		price_range: 'The maximum price is below the minimum.',
		percent_precision: 'A percentage has at most two decimals.',
		image_not_uploaded: 'Upload the picture to the shop first.',
		version_format: 'Write the version as three numbers, like 0.3.0.',
		offer_dates: 'An offer must end after it starts.',
		credit_not_offered: 'This product is not sold on credit.',
		credit_late: ({ arrears }) => `You are late by ${money(arrears)}. Pay it to buy on credit again, or buy for cash.`,
		credit_ceiling: ({ available, downPayment }) => {
			if (available === 0) return 'You cannot take more credit for now. You can still buy for cash.'
			const advice = downPayment ? `Pay at least ${money(downPayment)} down` : 'Choose a smaller purchase'
			return `You have ${money(available)} of credit available. ${advice}, or buy for cash.`
		},
		plan_not_offered: 'This duration is not offered for this product.',
		down_payment_too_low: ({ min }) => `Minimum ${amount(min)}`,
		down_payment_too_high: ({ max }) => `Maximum ${amount(max)}`,
		order_cancelled: 'This order is cancelled and cannot be paid.',
		nothing_owed: 'There is nothing left to pay on this order.',
		order_closed: ({ closedAs }) =>
			`This order is closed for good: ${closedAs === 'returned' ? 'it was returned' : 'its balance was written off'}.`,
		not_a_confirmed_credit: 'A direct payment is only for a credit whose down payment is made.',
		wrong_payment_kind: ({ expected }) => `This order is waiting for ${KINDS[expected]}.`,
		wrong_amount: ({ expected }) => `The amount to pay is exactly ${money(expected)}.`,
		amount_above_balance: ({ balance }) => `That is more than the balance of ${money(balance)}.`,
		amount_above_limit: ({ max }) => `One payment is at most ${money(max)}. Pay in several parts.`,
		total_above_limit: ({ max }) =>
			`A wallet can pay at most ${money(max)} at once. Lower the quantity, or buy on credit.`,
		down_payment_above_limit: ({ max }) =>
			`A wallet can pay at most ${money(max)} at once. Lower the down payment or the quantity.`,
		amount_below_minimum: ({ min }) => `The minimum payment is ${money(min)}.`,
	},
	failures: {
		insufficient_funds: 'There is not enough money in this wallet. Top it up or use another one.',
		declined: 'The payment was declined on the phone.',
		timed_out: 'The payment was not confirmed in time.',
		wallet_not_found: 'The operator has no wallet with this number.',
		wallet_blocked: 'The operator has blocked this wallet. Contact the operator or use another one.',
		wallet_mismatch: 'The payment came from another wallet than the one entered.',
		limit_reached: 'This wallet has reached its payment limit. Use another one or try later.',
		operator_unavailable: 'The operator cannot take this payment now. Try again or choose another operator.',
		operator_refused: 'The operator refused the payment and gave no reason.',
		amount_mismatch: 'The operator took a different amount than we asked. We are holding it and will return it.',
	},
}
