import { combineReducers, configureStore } from '@reduxjs/toolkit'
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist'
import { createClient } from '../api/client'
import { baseApi } from '../api/baseApi'
import alerts from './alerts'
import chat from './chat'
import connection, { serverAnswered, wentOffline } from './connection'
import inbox from './inbox'
import { persistence } from './persistence'
import session, { endSession, restoreSession, selectToken, sessionEnded } from './session'
import settings, { selectLanguage } from './settings'
import user from './user'

const slices = combineReducers({
	[baseApi.reducerPath]: baseApi.reducer,
	alerts,
	chat,
	connection,
	inbox,
	session,
	settings,
	user,
})

// Whatever is not named here belongs to the buyer and goes with their session, from memory and so from disk.
const deviceStateOf = (state) => ({ connection: state.connection, settings: state.settings })
const rootReducer = (state, action) => slices(sessionEnded.match(action) ? deviceStateOf(state) : state, action)

/** The store, which starts at once to restore the cache and the session. A test may add middleware to watch it. */
export const createStore = (...watchers) => {
	const send = createClient({
		getToken: () => selectToken(store.getState()),
		getLanguage: () => selectLanguage(store.getState()),
		onReply: (shopTime) => store.dispatch(serverAnswered(shopTime)),
		onSilence: () => store.dispatch(wentOffline()),
		onUnauthorized: () => store.dispatch(endSession()),
	})
	const store = configureStore({
		reducer: persistReducer(persistence, rootReducer),
		devTools: __DEV__,
		middleware: (defaults) =>
			defaults({
				thunk: { extraArgument: { send } },
				serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE], warnAfter: Infinity },
				immutableCheck: false,
			}).concat(baseApi.middleware, ...watchers),
	})
	persistStore(store, null, () => store.dispatch(restoreSession()))
	return store
}
