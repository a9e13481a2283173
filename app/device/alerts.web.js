import { createTapRelay } from '../helpers/tapRelay'

// The browser's notifications, which Safari on an iPhone lacks. A page can schedule none, so reminders come as pushes.
const { Notification } = globalThis
const taps = createTapRelay()
const shown = []

export const watchAlertTaps = () => {}

export const onAlertTap = taps.listen

export const areAlertsAllowed = async () => Notification?.permission === 'granted'

export const askForAlerts = async () => (await Notification?.requestPermission()) === 'granted'

export const openAlertSettings = () => {}

export const showAlert = async ({ id, title, body, target }) => {
	if (!(await areAlertsAllowed())) return
	const notification = new Notification(title, { body, tag: id })
	notification.onclick = () => {
		window.focus()
		taps.pass(target)
	}
	shown.push(notification)
}

export const scheduleAlert = async () => false

export const waitingAlertIds = async () => []

export const unscheduleAlert = async () => {}

export const clearAlerts = async () => shown.splice(0).forEach((notification) => notification.close())
