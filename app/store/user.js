import { createReducer, isAnyOf } from '@reduxjs/toolkit'
import { accountApi } from '../api/accountApi'
import { sessionStarted } from './session'

const { profile, updateProfile } = accountApi.endpoints

/** The signed-in buyer, or null. */
export const selectUser = (state) => state.user

/** Whether the buyer has any of the three toggles on. */
export const selectWantsAlerts = ({ user }) =>
	Boolean(user?.notifyOrders || user?.notifyReminders || user?.notifyOffers)

export default createReducer(null, (builder) =>
	builder
		.addCase(sessionStarted, (user, { payload }) => payload.user)
		// A reply that arrives after its buyer has left is ignored.
		.addMatcher(isAnyOf(profile.matchFulfilled, updateProfile.matchFulfilled), (user, { payload }) =>
			user?.id === payload.id ? payload : user,
		),
)
