import Joi from 'joi'
import { amountField, textField } from './fields.js'
import { LIMITS } from './limits.js'
import { OPERATORS } from './operators.js'
import { balanceOf, isBilling, isCancelled, isConfirmed, ORDER_STATUSES } from './orderStatus.js'
import { mobileField } from './schemas.js'
import { plainText } from './typedText.js'

// What staff may do to a credit after its down payment. The server enforces it, and the console offers only that.

/** An owner may do everything. A clerk does the daily work, and cannot undo or give away money. */
export const ROLES = ['owner', 'clerk']

/** The ways in which money reaches the shop outside the app: at the counter, or on its merchant numbers. */
export const CHANNELS = ['cash', ...Object.keys(OPERATORS)]

/** Whether staff can record money for this order. */
export const canTakeDirectPayment = (order) => order.mode === 'credit' && isConfirmed(order) && isBilling(order)

/** Why the order cannot take a direct payment of that amount, or null when it can. There is no minimum. */
export const findDirectPaymentProblem = (order, amount) => {
	if (isCancelled(order)) return { code: 'order_cancelled' }
	if (order.closedAs) return { code: 'order_closed', closedAs: order.closedAs }
	if (order.mode !== 'credit' || !isConfirmed(order)) return { code: 'not_a_confirmed_credit' }
	if (!isBilling(order)) return { code: 'nothing_owed' }
	const balance = balanceOf(order)
	return amount > balance ? { code: 'amount_above_balance', balance } : null
}

/** A balance too small for some operators to carry. Any member of staff may waive it, also before delivery. */
export const isSmallWriteOff = (order) => balanceOf(order) < LIMITS.minPayment

/** Whether the balance can be given up. */
export const canWriteOff = (order) =>
	isConfirmed(order) && isBilling(order) && (order.status === 'delivered' || isSmallWriteOff(order))

/** Whether the goods can be taken back. */
export const canReturn = (order) => order.status === 'delivered' && !order.closedAs

/** A delivery can be undone for as long as the goods can be taken back. */
export const canUndoDelivery = canReturn

const anyAmount = amountField(0, LIMITS.maxAmount)
const reasonField = textField(500).empty(['', null])

/** One of the order statuses. */
export const statusField = Joi.string().valid(...ORDER_STATUSES)

/** One of the channels. */
export const channelField = Joi.string().valid(...CHANNELS)

const referenceField = textField(100).custom((input, helpers) => plainText(input) || helpers.error('string.empty'))

// `from`, `expectedPaid` and `expectedBalance` are what the page showed. The call is refused if they no longer hold.

/** Moving an order. Only undoing a delivery needs a reason. */
export const statusChangeSchema = Joi.object({
	status: statusField.required(),
	from: statusField,
	reason: reasonField,
	expectedPaid: anyAmount,
})

/** Recording a direct payment. */
export const directPaymentSchema = Joi.object({
	amount: amountField(1, LIMITS.maxAmount).required(),
	channel: channelField.required(),
	reference: referenceField.required(),
	expectedBalance: anyAmount,
})

/** Reversing a direct payment. */
export const reversalSchema = Joi.object({ reason: reasonField.required() })

/** Writing off a balance. A small one needs no reason. */
export const writeOffSchema = Joi.object({ reason: reasonField, expectedBalance: anyAmount })

/** Taking the goods back. */
export const returnSchema = Joi.object({
	refund: anyAmount.required(),
	restock: Joi.boolean().required(),
	reason: reasonField.required(),
	expectedPaid: anyAmount,
})

/** Changing a buyer's number, their ceiling, or both. A null ceiling means the shop's. */
export const buyerChangeSchema = Joi.object({
	// Only a mobile number can receive a sign-in code.
	phone: mobileField.when('creditCeiling', { not: Joi.exist(), then: Joi.required() }),
	creditCeiling: anyAmount.allow(null),
	reason: reasonField.required(),
})
