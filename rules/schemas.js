import Joi from 'joi'
import { amountField, idField, operatorField, parsedBy, phoneField, textField } from './fields.js'
import { FREQUENCIES, FREQUENCY_RULES } from './frequencies.js'
import { LANGUAGES } from './languages.js'
import { LIMITS } from './limits.js'
import { OPERATORS } from './operators.js'
import { parseMobile, parsePhone, parseWallet } from './phone.js'
import { PAYMENT_KINDS } from './settling.js'
import { plainText, refused } from './typedText.js'

const anyAmount = amountField(0, LIMITS.maxAmount)

const parseCode = (input) => {
	const value = plainText(input).replace(/[ -]/g, '')
	return /^\d+$/.test(value) && value.length === LIMITS.codeLength ? { value } : refused('code_length')
}

/** A number that an account can have. */
export const mobileField = Joi.string().max(64).custom(parsedBy(parseMobile))

/** Asking for a sign-in code. */
export const codeRequestSchema = Joi.object({ phone: mobileField.required() })

/** Answering with the code. */
export const codeAnswerSchema = codeRequestSchema.keys({
	code: Joi.string().max(32).custom(parsedBy(parseCode)).required(),
})

/** Any part of the profile. */
export const profileChangeSchema = Joi.object({
	fullName: textField(100),
	preferredOperator: operatorField.allow(null),
	notifyOrders: Joi.boolean(),
	notifyReminders: Joi.boolean(),
	notifyOffers: Joi.boolean(),
	language: Joi.string().valid(...LANGUAGES),
	pushToken: textField(255).allow(null),
})

/** The profile as its form holds it. */
export const profileSchema = profileChangeSchema.fork('fullName', (field) => field.required())

/** Any part of an address. */
export const addressChangeSchema = Joi.object({
	label: textField(60),
	city: textField(100),
	commune: textField(100),
	landmark: textField(500),
	phone: phoneField,
	lat: Joi.number().unsafe().min(-90).max(90).allow(null),
	lng: Joi.number().unsafe().min(-180).max(180).allow(null),
	isDefault: Joi.boolean(),
})

/** A whole address. */
export const addressSchema = addressChangeSchema.fork(['label', 'city', 'commune', 'landmark', 'phone'], (field) =>
	field.required(),
)

/** The catalogue's filters. A blank one filters nothing. */
export const searchSchema = Joi.object({
	q: textField(200).empty(''),
	categoryId: idField.empty(''),
	minPrice: anyAmount.empty(''),
	maxPrice: anyAmount.empty(''),
}).custom(
	parsedBy((value) => (value.minPrice > value.maxPrice ? refused('price_range', { field: 'maxPrice' }) : { value })),
)

const creditOnly = (field) =>
	field.when('mode', { is: 'credit', then: Joi.required(), otherwise: Joi.allow(null).strip() })

/** Placing an order. `replaces` names an unpaid order of the same product, which is then cancelled. */
export const orderSchema = Joi.object({
	productId: idField.required(),
	qty: Joi.number().integer().min(1).max(LIMITS.maxQty).required(),
	addressId: idField.required(),
	mode: Joi.string().valid('cash', 'credit').required(),
	expectedTotal: anyAmount.required(),
	frequency: creditOnly(Joi.string().valid(...FREQUENCIES)),
	count: creditOnly(Joi.number().integer().min(1).max(FREQUENCY_RULES.daily.maxCount)),
	downPayment: creditOnly(anyAmount),
	replaces: idField,
})

const parseFormWallet = (input, { operator }) =>
	Object.keys(OPERATORS).includes(operator) ? parseWallet(input, operator) : parsePhone(input)

/** The operator and the wallet that pays, as a form holds them. The server may offer an operator newer than the app. */
export const walletSchema = Joi.object({
	operator: idField.required(),
	walletNumber: Joi.string().max(64).custom(parsedBy(parseFormWallet)).required(),
})

/** A payment as its form holds it. */
export const paymentFormSchema = walletSchema.keys({
	orderId: idField.required(),
	installmentId: idField.allow(null),
	kind: Joi.string()
		.valid(...PAYMENT_KINDS)
		.required(),
	amount: amountField(1, LIMITS.maxAmount).required(),
})

/** Starting a payment. */
export const paymentSchema = paymentFormSchema.keys({ operator: operatorField.required() })

/** A chat message. The client's own id makes a resend harmless. */
export const messageSchema = Joi.object({
	clientId: idField.required(),
	text: textField(LIMITS.maxMessageLength).required(),
	orderRef: textField(20).allow(null),
})
