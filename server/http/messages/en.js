import { formatMoney, LIMITS, STATUS_LABELS } from '#rules'
import { waitText } from './waitText.js'

const money = (amount) => formatMoney(amount, 'en')
const tryAgain = (cause) => (details) => `${cause} Try again in ${waitText(details.retryAfter)}.`

/** The page to which an operator sends a payer back. */
export const returnPage = {
	title: 'Back to Petit à Petit',
	explanation: 'The app shows the result of the payment.',
	toApp: 'Open the app',
	toBrowser: 'Continue in the browser',
}

export default {
	not_found: ({ what }) => `This ${what} does not exist.`,
	unauthorized: 'Please sign in again.',
	unreadable_request: 'The request could not be read. Its body must be a JSON object.',
	request_too_large: ({ limit }) => `The request is larger than ${Math.round(limit / 1024)} kB.`,
	too_many_requests: tryAgain('Too many requests from this network.'),
	server_error: 'Something went wrong on our side. Please try again.',
	database_read_only: 'The shop cannot save anything for the moment. Please try again in a few minutes.',
	idempotency_mismatch: 'This Idempotency-Key was already used for a different request.',
	forged_callback: 'The callback did not pass the operator’s check.',

	code_too_soon: ({ retryAfter }) => `Wait ${waitText(retryAfter)} before asking for another code.`,
	too_many_new_numbers: tryAgain('The shop cannot take more new customers today.'),
	too_many_codes: tryAgain('Too many codes were sent to this number today.'),
	too_many_network_codes: tryAgain('Too many codes were asked for from this network.'),
	too_many_tries: tryAgain('Too many wrong tries.'),
	wrong_code: 'This code is wrong.',
	code_expired: 'This code has expired or was already used. Ask for a new one.',
	sms_delayed: 'SMS messages are delayed. Type the code if it arrives within 5 minutes, or ask for a new one later.',
	sms_failed: 'We could not send the SMS. Please try again.',
	too_many_addresses: `You can keep ${LIMITS.maxAddresses} addresses at most. Delete one first.`,
	credit_outstanding: ({ outstanding }) =>
		`You still owe ${money(outstanding)} on credit. Pay it off before deleting your account.`,
	too_many_messages: tryAgain('You are sending messages too fast.'),

	out_of_stock: ({ stock }) => (stock > 0 ? `Only ${stock} left in stock.` : 'This product is sold out.'),
	price_changed: ({ total }) => `The price has changed. The total is now ${money(total)}.`,
	too_many_abandoned_orders: tryAgain('Too many orders were left unpaid in the last 24 hours.'),
	too_many_unpaid_orders: `You have ${LIMITS.maxUnpaidOrders} orders awaiting payment. Pay or cancel one first.`,
	cannot_replace: 'Your earlier order of this product is paid, or its payment is pending. It was not replaced.',
	cannot_cancel: 'This order has left for delivery and can no longer be cancelled.',
	status_not_allowed: ({ from, to }) =>
		`An order cannot go from “${STATUS_LABELS.en.order[from]}” to “${STATUS_LABELS.en.order[to]}”.`,
	order_expired: 'This order was not paid within 30 minutes. Please order again.',
	payment_pending: 'A payment for this order is still waiting to be confirmed.',
	no_receipt: 'Only a payment that has succeeded has a receipt.',
	too_many_unapproved_payments: tryAgain(
		'Too many payments from wallets other than your own number were not approved.',
	),
	too_many_payments: tryAgain('Too many payments were started.'),
	operator_not_offered: 'This shop does not take payments by that operator.',
	operator_unreachable: 'The operator did not answer. Try again later.',

	wrong_credentials: 'The user name or the password is wrong.',
	too_many_sign_ins: tryAgain('Too many sign-in attempts from this network.'),
	order_search: 'Search by an order’s reference, like CMD-7K4M2X, or by the buyer’s phone number.',
	owner_only: 'Only an owner may do this.',
	order_moved: ({ status }) => `This order has moved on. It is now: ${STATUS_LABELS.en.order[status]}.`,
	amount_changed: ({ paidTotal, balance }) =>
		`The amounts have changed: ${money(paidTotal)} is paid and ${money(balance)} remains. Check them and try again.`,
	reference_is_phone: 'This is the buyer’s phone number. Enter the transfer’s id, or the receipt’s number.',
	reference_used: ({ orderRef }) =>
		`This reference is already counted, ${orderRef ? `on order ${orderRef}` : 'as held money'}.`,
	refund_already_sent: 'This payment has already been refunded, so it cannot be reversed.',
	cannot_write_off: `A write-off needs a balance on a delivered order, or one under ${money(LIMITS.minPayment)} on a confirmed order.`,
	cannot_return: 'Only a delivered order can be returned. Before delivery, cancel it.',
	refund_above_paid: ({ paidTotal }) => `The refund cannot be more than the ${money(paidTotal)} that was paid.`,
	phone_in_use: 'This number has another account, which has orders.',
	account_deleted: 'The buyer has deleted this account.',
	refund_not_queued: 'This refund is already sent or withdrawn, or the shop is sending it automatically.',
	refund_taken: ({ takenBy }) =>
		`${takenBy} has taken this refund, so do not pay it. If you already have, tell them at once, then take it over.`,
	hold_settled: 'This money is no longer held.',
	transfer_used: ({ amount, orderRef }) =>
		`This id is already recorded on a refund of ${money(amount)}${orderRef ? ` for ${orderRef}` : ''}. Check it.`,
	transfer_changed: ({ transferId }) => `A colleague has just changed this id to ${transferId}.`,
	refund_not_sent_by_hand: 'Only the id of a refund that staff recorded as sent can be corrected.',
	category_name_used: ({ name }) => `There is already a category named “${name}”.`,
	category_in_use: 'This category still has products. Move them first.',
	image_unreadable: 'This file is not a readable JPEG, PNG, WebP or AVIF picture.',
	image_too_large: ({ megapixels, side }) =>
		`A picture of this kind can have at most ${megapixels} megapixels, and ${side} pixels a side. Make it smaller.`,
	date_range: 'Give two dates as YYYY-MM-DD, the first not after the second.',
	clock_backwards: ({ now }) => `The clock only moves forward. It is now ${now}.`,
}
