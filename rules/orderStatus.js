import { after } from './dates.js'
import { RESERVATION_TIME } from './limits.js'

/** The steps of a paid order, in the order staff take them. */
export const DELIVERY_STEPS = ['confirmed', 'preparing', 'out_for_delivery', 'delivered']

/** Every status an order can have. */
export const ORDER_STATUSES = ['awaiting_payment', ...DELIVERY_STEPS, 'cancelled']

const NEXT_STATUSES = {
	awaiting_payment: ['cancelled'],
	confirmed: ['preparing', 'cancelled'],
	preparing: ['out_for_delivery', 'cancelled'],
	out_for_delivery: ['delivered', 'preparing'],
	delivered: [],
	cancelled: [],
}

/** Where a person may move an order. Only a payment confirms one. */
export const nextStatusesOf = (order) => NEXT_STATUSES[order.status]

/** An order can be cancelled until it is out for delivery. */
export const canCancel = (order) => nextStatusesOf(order).includes('cancelled')

/** Whether the first payment has succeeded and the order still stands. */
export const isConfirmed = (order) => DELIVERY_STEPS.includes(order.status)

/** What the buyer pays in all. */
export const totalOf = (order) => order.creditTotal ?? order.cashTotal

/** What is left to pay. */
export const balanceOf = (order) =>
	order.status === 'cancelled' ? 0 : totalOf(order) - order.paidTotal - order.writtenOff

/** The moment at which an order that is still unpaid is cancelled. */
export const reservationEndOf = (order) => after(order.createdAt, RESERVATION_TIME)

/** History holds what needs nothing more from anyone. */
export const isHistory = (order) =>
	order.status === 'cancelled' || (order.status === 'delivered' && balanceOf(order) === 0)
