import { SECOND, toEpochMs } from '@installment-shopping/rules'
import { createSlice } from '@reduxjs/toolkit'
import { baseApi } from '../api/baseApi'
import { clockCorrected, selectShopTime } from './settings'

// A smaller gap is only the reply's travel time.
const CLOCK_TOLERANCE = 3 * SECOND

const connection = createSlice({
	name: 'connection',
	initialState: { isOnline: true },
	reducers: {
		cameOnline: () => ({ isOnline: true }),
		wentOffline: () => ({ isOnline: false }),
	},
	selectors: { selectIsOnline: (state) => state.isOnline },
})

export const { wentOffline } = connection.actions
export const { selectIsOnline } = connection.selectors
export default connection.reducer

/** Any reply gives the shop's time and proves that we are online; what is on show is then refreshed. */
export const serverAnswered = (shopTime) => (dispatch, getState) => {
	if (Math.abs(toEpochMs(shopTime) - selectShopTime(getState())) > CLOCK_TOLERANCE) {
		dispatch(clockCorrected(toEpochMs(shopTime) - Date.now()))
	}
	if (selectIsOnline(getState())) return
	dispatch(connection.actions.cameOnline())
	dispatch(baseApi.internalActions.onOnline())
}

/** The cheapest call that finds out whether the server answers. */
export const probeServer =
	() =>
	(dispatch, getState, { send }) =>
		send({ url: '/health' })
