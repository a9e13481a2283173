import { DeviceEventEmitter } from 'react-native'

const PRESS = 1
const EVENTS = { open: 'app.notifee.notification-event', background: 'app.notifee.notification-event-background' }

/** The system's notifications: whether they are allowed, each one `shown` so far, and those `waiting`, by id. */
export const tray = { isAllowed: true, shown: [], waiting: new Map() }

/** Leaves the tray as after a new install. */
export const resetTray = () => Object.assign(tray, { isAllowed: true, shown: [], waiting: new Map() })

const show = (notification) => tray.isAllowed && tray.shown.push(notification)
const settings = async () => ({ authorizationStatus: tray.isAllowed ? 1 : 0 })

/** The calls that Notifee makes to its native side on iOS, which Jest's preset plays. */
export const nativeNotifee = {
	addListener: () => {},
	removeListeners: () => {},
	requestPermission: settings,
	getNotificationSettings: settings,
	displayNotification: async (notification) => show(notification),
	createTriggerNotification: async (notification, trigger) =>
		tray.waiting.set(notification.id, { notification, trigger }),
	getTriggerNotificationIds: async () => [...tray.waiting.keys()],
	cancelTriggerNotification: async (id) => tray.waiting.delete(id),
	cancelAllNotifications: async () => Object.assign(tray, { shown: [], waiting: new Map() }),
}

/** The time of a waiting notification comes, and the system shows it. */
export const fireAlert = (id) => {
	show(tray.waiting.get(id).notification)
	tray.waiting.delete(id)
}

/** Taps a notification while the app is 'open' or in the 'background'. */
export const pressAlert = (notification, where = 'open') =>
	DeviceEventEmitter.emit(EVENTS[where], { type: PRESS, detail: { notification, pressAction: { id: 'default' } } })
