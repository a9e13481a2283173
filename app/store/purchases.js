import { createSlice } from '@reduxjs/toolkit'

// What the app must remember about buying when it is killed. It stays on the disk, so it holds no wallet or payment.
const purchases = createSlice({
	name: 'purchases',
	initialState: {
		// By product: the checkout whose answer has not come, as { key, terms, startedAt, orderId }.
		attempts: {},
		// The order whose payment the buyer is waiting for.
		awaitedOrderId: null,
		// The plan last confirmed in a simulator.
		lastPlan: null,
	},
	reducers: {
		attemptSaved: (state, { payload: attempt }) => {
			state.attempts[attempt.terms.productId] = attempt
		},
		attemptEnded: (state, { payload: productId }) => {
			delete state.attempts[productId]
		},
		paymentAwaited: (state, { payload: orderId }) => {
			state.awaitedOrderId = orderId
			// The buyer now sees the payment, which is the answer that the attempt was waiting for.
			for (const [productId, attempt] of Object.entries(state.attempts)) {
				if (attempt.orderId === orderId) delete state.attempts[productId]
			}
		},
		waitEnded: (state, { payload: orderId }) => {
			if (state.awaitedOrderId === orderId) state.awaitedOrderId = null
		},
		planConfirmed: (state, { payload: plan }) => {
			state.lastPlan = plan
		},
	},
	selectors: {
		selectAttempt: (state, productId) => state.attempts[productId],
		selectAwaitedOrderId: (state) => state.awaitedOrderId,
		selectLastPlan: (state) => state.lastPlan,
	},
})

export const { attemptSaved, attemptEnded, paymentAwaited, waitEnded, planConfirmed } = purchases.actions
export const { selectAttempt, selectAwaitedOrderId, selectLastPlan } = purchases.selectors
export default purchases.reducer
