import { readdirSync } from 'node:fs'
import { dirname, join } from 'node:path'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { AppState, Linking } from 'react-native'
import { FLUSH, PAUSE } from 'redux-persist'
import { toast } from 'sonner-native'
import { baseApi } from '../api/baseApi'
import App from '../App'
import { watchAlertTaps } from '../device/alerts'
import { createStore } from '../store'
import { startSession } from '../store/session'
import { keychain } from './keychain'
import { resetTray } from './tray'

// Jest compiles a module when it is first loaded. In the middle of a test, that could outlast a call's timeout.
for (const folder of ['auth', 'navigation', 'screens', 'ui']) {
	const path = join(dirname(require.resolve('../App')), folder)
	const components = readdirSync(path, { recursive: true }).filter((file) => file.endsWith('.jsx'))
	components.forEach((file) => require(join(path, file)))
}

let running = null

const pause = (milliseconds) => act(() => new Promise((resolve) => setTimeout(resolve, milliseconds)))

/**
 * Starts the app on whatever the device holds. With `session` (`{ token, user }`) it starts signed in, and with
 * `link` it is opened by that deep link. Gives the `store` and every Redux action in `actions`.
 */
export const openApp = async ({ session, link } = {}) => {
	watchAlertTaps()
	const actions = []
	const store = createStore(() => (next) => (action) => {
		actions.push(action)
		return next(action)
	})
	await store.cacheLoaded
	if (session) await store.dispatch(startSession(session))
	Linking.getInitialURL.mockResolvedValue(link ? `installmentshopping://${link}` : null)
	running = { store, actions, view: render(<App store={store} />) }
	await pause(0)
	return running
}

/** Runs `work` once the app has done all that it had queued on the system's alerts. */
export const afterAlerts = (work, store = running.store) =>
	store.dispatch((dispatch, getState, { alertQueue }) => alertQueue(work))

/** Ends the app as the system would: the disk and the keychain keep what they hold. */
export const closeApp = async () => {
	if (!running) return
	const { store, view } = running
	running = null
	act(() => {
		toast.dismiss()
	})
	await store.dispatch({ type: FLUSH, result: () => {} })
	store.dispatch({ type: PAUSE })
	view.unmount()
	await pause(0)
	store.dispatch(baseApi.util.resetApiState())
	await afterAlerts(() => {}, store)
}

/** Closes the app and opens it again. */
export const restartApp = async (options) => {
	await closeApp()
	return openApp(options)
}

/** Leaves the device as after a new install. */
export const wipeDevice = async () => {
	await closeApp()
	await Promise.all([AsyncStorage.clear(), keychain.clear(), resetTray()])
}

/** Everything on the device's disk, as one text. */
export const storedText = async () => JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()))

/** Sends the app to the 'background', or makes it 'active' again. */
export const setAppState = (state) =>
	act(() => {
		AppState.currentState = state
		AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener(state))
	})

/** Waits for a control to be there and enabled. */
export const findControl = (name, role = 'button') => screen.findByRole(role, { name, disabled: false })

/** Taps a button, or a control of another role, once it is enabled. */
export const tap = async (name, role) => fireEvent.press(await findControl(name, role))

/** Taps one of the four tabs. */
export const openTab = async (name) => fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}, tab`)))

/** Replaces a field's text at once, as pasting does. */
export const fill = async (label, text) => {
	fireEvent.changeText(await screen.findByLabelText(label), text)
	await pause(0)
}

/** Empties a field, then types key by key, each after what the field has made of the last. */
export const typeKeys = async (label, keys) => {
	await fill(label, '')
	for (const key of keys) await fill(label, screen.getByLabelText(label).props.value + key)
}

/** Waits for a text to be on show. */
export const see = async (text) => (await screen.findAllByText(text))[0]

/** Waits for a text to leave. It compares a count, because Jest takes seconds to print an element at each try. */
export const untilGone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0))

/** Waits until an app that was just opened has its socket up and its push token saved. */
export const untilPushesFlow = ({ store }) =>
	waitFor(() => expect(store.getState()).toMatchObject({ chat: { connection: 'open' }, user: { pushToken: 'socket' } }))
