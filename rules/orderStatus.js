import { after } from './dates.js'
import { RESERVATION_TIME } from './limits.js'

/** The steps of a paid order, in the order staff take them. */
export const DELIVERY_STEPS = ['confirmed', 'preparing', 'out_for_delivery', 'delivered']

/** Every status an order can have. */
export const ORDER_STATUSES = ['awaiting_payment', ...DELIVERY_STEPS, 'cancelled']

/** An installed app can meet a status that a later server added. It must not guess what that one allows. */
export const isKnownStatus = (status) => ORDER_STATUSES.includes(status)

const NEXT_STATUSES = {
	awaiting_payment: ['cancelled'],
	confirmed: ['preparing', 'cancelled'],
	preparing: ['out_for_delivery', 'cancelled'],
	out_for_delivery: ['delivered', 'preparing'],
	delivered: [],
	cancelled: [],
}

/** Where a person may move an order. Only a payment confirms one. */
export const nextStatusesOf = (order) => NEXT_STATUSES[order.status] ?? []

/** An order can be cancelled until it is out for delivery. */
export const canCancel = (order) => nextStatusesOf(order).includes('cancelled')

/** Whether the first payment has succeeded and the order still stands. */
export const isConfirmed = (order) => DELIVERY_STEPS.includes(order.status)

/** What the buyer pays in all. */
export const totalOf = (order) => order.creditTotal ?? order.cashTotal

/** Whether the buyer cancelled the order, or the shop did. */
export const isCancelled = (order) => order.status === 'cancelled'

/** What is left to pay. Nothing is, once the order is cancelled, returned or written off. */
export const balanceOf = (order) =>
	isCancelled(order) || order.closedAs ? 0 : totalOf(order) - order.paidTotal - order.writtenOff

/** Whether the order still asks for money. Only such an order can be due, late or reminded. */
export const isBilling = (order) => balanceOf(order) > 0

/** Whether the order's units are out of the shop's stock. */
export const holdsStock = (order) => !isCancelled(order) && !order.restocked

/** The moment at which an order that is still unpaid is cancelled. */
export const reservationEndOf = (order) => after(order.createdAt, RESERVATION_TIME)

/** History holds what needs nothing more from anyone. */
export const isHistory = (order) => isCancelled(order) || (order.status === 'delivered' && !isBilling(order))
