import { createSlice } from '@reduxjs/toolkit'
import { baseApi } from '../api/baseApi'
import { isRefusal } from '../api/client'
import { clearAlerts } from '../device/alerts'
import { clearSecret, readSecret, saveSecret } from '../device/keychain'
import { keepToRevoke, revokeSessions } from './revocation'
import { deletionSent, signInReset } from './signIn'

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
		// The code is already spent, so sign in for this run even if the keychain fails.
		await saveSecret(SECRET, token).catch(console.warn)
		dispatch(sessionStarted({ token, user }))
		dispatch(signInReset())
	}

/** Forgets the buyer on this device: memory, disk, alerts and keychain. */
export const endSession =
	() =>
	async (dispatch, getState, { alertQueue }) => {
		dispatch(sessionEnded())
		dispatch(baseApi.util.resetApiState())
		alertQueue(clearAlerts).catch(console.warn)
		await clearSecret(SECRET).catch(console.warn)
	}

/** Forgets the buyer at once, even offline, and ends their session on the server as soon as it is in reach. */
export const signOut = () => async (dispatch, getState) => {
	const token = selectToken(getState())
	dispatch(signInReset())
	await Promise.all([token && keepToRevoke(token).catch(console.warn), dispatch(endSession())])
	await dispatch(revokeSessions())
}

/**
 * Deletes the account and forgets the buyer, or gives the call's error. It is not an endpoint, because the server may
 * end the session over the socket first, which drops every endpoint's reply.
 */
export const deleteAccount =
	() =>
	async (dispatch, getState, { send }) => {
		dispatch(deletionSent())
		const { error } = await send({ method: 'DELETE', url: '/me' })
		if (!error) await dispatch(endSession())
		// A 401 means that an earlier try worked and its reply was lost.
		else if (isRefusal(error) && error.status !== 401) dispatch(signInReset())
		return error
	}

/**
 * Resumes the session if the device has both its user and its token: iOS keeps the keychain of an uninstalled app.
 * Throws if the keychain cannot be read. That is often a passing error, so nothing is erased.
 */
export const restoreSession = () => async (dispatch, getState) => {
	const { user } = getState()
	const token = user && (await readSecret(SECRET))
	await dispatch(token ? sessionStarted({ token, user }) : endSession())
}
