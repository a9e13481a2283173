/** Every bound that a form, a route and the docs must agree on. */
export const LIMITS = {
	maxQty: 10,
	minCashPrice: 100,
	maxCashPrice: 50_000_000,
	maxMarkupPct: 300,
	maxAmount: 2_000_000_000,
	maxStock: 1_000_000,
	maxPlans: 20,
	maxImages: 10,
	minFinanced: 1000,
	minPayment: 500,
	// A mobile money wallet may hold no more.
	maxPayment: 2_000_000,
	maxUnpaidOrders: 3,
	maxAddresses: 50,
	maxMessageLength: 2000,
	pageSize: 20,
	codeLength: 6,
}

/** Lengths of time, in milliseconds. */
export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** How long an unpaid order holds its stock. */
export const RESERVATION_TIME = 30 * MINUTE

/** How long a pending payment blocks a second one, which is also how long the app polls. */
export const APPROVAL_TIME = 3 * MINUTE

/** The wait between two sign-in codes for one number. */
export const RESEND_TIME = MINUTE
