import { MINUTE, SECOND } from '@installment-shopping/rules'
import { createSlice } from '@reduxjs/toolkit'
import { accountApi } from '../api/accountApi'

// Longer than a code lasts, because the code screen is also where a slow SMS is asked for again.
const CODE_SCREEN_LIFE = 15 * MINUTE

const initialState = { awaitedCode: null, deletionSentAt: null }

// What the sign-in screens must know after a kill. Times are on the device's own clock.
const signIn = createSlice({
	name: 'signIn',
	initialState,
	reducers: {
		codeSent: {
			prepare: (phone, resendIn) => ({ payload: { phone, resendAt: Date.now() + resendIn * SECOND } }),
			reducer: (state, { payload }) => ({ ...initialState, awaitedCode: payload }),
		},
		deletionSent: {
			prepare: () => ({ payload: Date.now() }),
			reducer: (state, { payload }) => ({ ...state, deletionSentAt: payload }),
		},
		signInReset: () => initialState,
	},
	extraReducers: (builder) =>
		builder.addMatcher(accountApi.endpoints.profile.matchFulfilled, (state, { meta }) => {
			// The account still answers long after the request, so the deletion never arrived.
			if (meta.fulfilledTimeStamp > state.deletionSentAt + MINUTE) state.deletionSentAt = null
		}),
	selectors: {
		/** `{ phone, resendAt }` while the buyer may still be waiting for that code, or else null. */
		selectAwaitedCode: ({ awaitedCode }) =>
			Date.now() < awaitedCode?.resendAt + CODE_SCREEN_LIFE ? awaitedCode : null,
		/** A session that ends after this was ended by the deletion, even if the server's reply was lost. */
		selectWasDeletionSent: (state) => state.deletionSentAt !== null,
	},
})

export const { codeSent, deletionSent, signInReset } = signIn.actions
export const { selectAwaitedCode, selectWasDeletionSent } = signIn.selectors
export default signIn.reducer
