import { createSlice } from '@reduxjs/toolkit'
import { baseApi } from '../api/baseApi'
import { clearAlerts } from '../device/alerts'
import { clearSecret, readSecret, saveSecret } from '../device/keychain'
import { inTurn } from '../helpers/inTurn'
import { keepToRevoke, revokeSessions } from './revocation'

const SECRET = 'session'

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
		await saveSecret(SECRET, token)
		dispatch(sessionStarted({ token, user }))
	}

/** Forgets the buyer on this device: memory, disk, alerts and keychain. */
export const endSession = () => async (dispatch) => {
	dispatch(sessionEnded())
	dispatch(baseApi.util.resetApiState())
	inTurn(clearAlerts)
	await clearSecret(SECRET)
}

/** Forgets the buyer at once, even offline, and ends their session on the server as soon as it is in reach. */
export const signOut = () => async (dispatch, getState) => {
	const token = selectToken(getState())
	await Promise.all([token && keepToRevoke(token), dispatch(endSession())])
	await dispatch(revokeSessions())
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
	const token = await readSecret(SECRET).catch(() => null)
	const { user } = getState()
	return dispatch(token && user ? sessionStarted({ token, user }) : endSession())
}
