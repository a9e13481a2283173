import { combineReducers, configureStore } from '@reduxjs/toolkit'
import pLimit from 'p-limit'
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist'
import { createClient } from '../api/client'
import { baseApi } from '../api/baseApi'
import alerts from './alerts'
import chat from './chat'
import connection, { serverAnswered, wentOffline } from './connection'
import { persistence } from './persistence'
import purchases from './purchases'
import session, { endSession, selectToken, sessionEnded } from './session'
import settings, { selectLanguage } from './settings'
import signIn from './signIn'
import user from './user'

const slices = combineReducers({
	[baseApi.reducerPath]: baseApi.reducer,
	alerts,
	chat,
	connection,
	purchases,
	session,
	settings,
	signIn,
	user,
})

// Whatever is not named here belongs to the buyer and goes with their session, from memory and so from disk.
const pickDeviceState = (state) => ({ connection: state.connection, settings: state.settings, signIn: state.signIn })
const rootReducer = (state, action) => slices(sessionEnded.match(action) ? pickDeviceState(state) : state, action)

/** The store. It starts at once to read the device's cache, and `cacheLoaded` resolves when that is done. */
export const createStore = (...watchers) => {
	const send = createClient({
		getToken: () => selectToken(store.getState()),
		getLanguage: () => selectLanguage(store.getState()),
		onReply: (shopTime) => store.dispatch(serverAnswered(shopTime)),
		onNoReply: () => store.dispatch(wentOffline()),
		onUnauthorized: () => store.dispatch(endSession()),
	})
	const store = configureStore({
		reducer: persistReducer(persistence, rootReducer),
		devTools: __DEV__,
		middleware: (defaults) =>
			defaults({
				thunk: { extraArgument: { send, alertQueue: pLimit(1) } },
				serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE], warnAfter: Infinity },
				immutableCheck: false,
			}).concat(baseApi.middleware, ...watchers),
	})
	const cacheLoaded = new Promise((resolve) => persistStore(store, null, resolve))
	return { ...store, cacheLoaded }
}
