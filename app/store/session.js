import { createSlice } from '@reduxjs/toolkit'
import { shopApi } from '../api/shopApi'
import { clearAlerts } from '../device/alerts'
import { clearToken, readToken, saveToken } from '../device/keychain'
import { inTurn } from '../helpers/inTurn'

const session = createSlice({
	name: 'session',
	initialState: { isRestored: false, token: null },
	reducers: {
		sessionStarted: (state, { payload }) => ({ isRestored: true, token: payload.token }),
		sessionEnded: () => ({ isRestored: true, token: null }),
	},
	selectors: { selectIsRestored: (state) => state.isRestored, selectToken: (state) => state.token },
})

export const { sessionStarted, sessionEnded } = session.actions
export const { selectIsRestored, selectToken } = session.selectors
export default session.reducer

/** Signs in with what the server answered to the code. */
export const startSession =
	({ token, user }) =>
	async (dispatch) => {
		await saveToken(token)
		dispatch(sessionStarted({ token, user }))
	}

/** Forgets the buyer on this device: memory, disk, alerts and keychain. */
export const endSession = () => async (dispatch) => {
	dispatch(sessionEnded())
	dispatch(shopApi.util.resetApiState())
	inTurn(clearAlerts)
	await clearToken()
}

/** Tells the server too, without waiting for it, so that signing out works offline. */
export const signOut =
	() =>
	(dispatch, getState, { send }) => {
		send({ method: 'POST', url: '/auth/logout', data: {} })
		return dispatch(endSession())
	}

/**
 * Deletes the account and forgets the buyer, or gives the call's error. It is not an endpoint, because the server may
 * end the session over the socket first, which drops every endpoint's reply.
 */
export const deleteAccount =
	() =>
	async (dispatch, getState, { send }) => {
		const { error } = await send({ method: 'DELETE', url: '/me' })
		if (!error) await dispatch(endSession())
		return error
	}

/** Resumes only a whole session: iOS keeps the keychain of an uninstalled app, and Android can lose its key. */
export const restoreSession = () => async (dispatch, getState) => {
	const token = await readToken().catch(() => null)
	const { user } = getState()
	return dispatch(token && user ? sessionStarted({ token, user }) : endSession())
}
