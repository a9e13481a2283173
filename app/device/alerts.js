import notifee, {
	AlarmType,
	AndroidImportance,
	AndroidStyle,
	AuthorizationStatus,
	EventType,
	TriggerType,
} from '@notifee/react-native'
import { Linking, Platform } from 'react-native'
import { createTapRelay } from '../helpers/tapRelay'

// An alert is { id, title, body, target, channel: { id, name } }. Its `target` is an object of texts.

const taps = createTapRelay()
const passTap = ({ notification }) => taps.pass(notification?.data ?? {})

/** Call it at start-up, outside React: a tap may be what starts the app. */
export const watchAlertTaps = () => {
	const onEvent = async ({ type, detail }) => type === EventType.PRESS && passTap(detail)
	notifee.onForegroundEvent(onEvent)
	notifee.onBackgroundEvent(onEvent)
	// iOS reports that first tap as a foreground event.
	if (Platform.OS === 'android') notifee.getInitialNotification().then((initial) => initial && passTap(initial))
}

/** Hands over the `target` of each alert that is tapped. Returns the function that stops it. */
export const onAlertTap = taps.listen

const isGranted = ({ authorizationStatus }) => authorizationStatus >= AuthorizationStatus.AUTHORIZED

/** Whether the system lets alerts show. */
export const areAlertsAllowed = async () => isGranted(await notifee.getNotificationSettings())

/** Shows the system's question, if it still asks. Tells whether alerts are then allowed. */
export const askForAlerts = async () => isGranted(await notifee.requestPermission())

/** The only way back once the system has stopped asking. */
export const openAlertSettings = () => Linking.openSettings()

// On Android, Notifee reads a title and a body as HTML.
const escapeHtml = (text) => (Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text)

const buildNotification = async ({ id, title, body, target, channel }) => ({
	id,
	title: escapeHtml(title),
	body: escapeHtml(body),
	data: target,
	ios: { sound: 'default' },
	android: {
		channelId: await notifee.createChannel({ ...channel, importance: AndroidImportance.DEFAULT, sound: 'default' }),
		smallIcon: 'ic_notification',
		style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
		pressAction: { id: 'default' },
	},
})

/** Shows an alert now. */
export const showAlert = async (alert) => notifee.displayNotification(await buildNotification(alert))

/**
 * Has the system show an alert at a time of the device's clock, in place of any that waits under the same id. Tells
 * whether the device took it on.
 */
export const scheduleAlert = async (alert, timestamp) => {
	await notifee.createTriggerNotification(await buildNotification(alert), {
		type: TriggerType.TIMESTAMP,
		timestamp,
		// Android 14 denies exact alarms by default.
		alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
	})
	return true
}

/** The ids of the alerts that still wait for their time. */
export const waitingAlertIds = () => notifee.getTriggerNotificationIds()

/** Drops an alert that waits. */
export const unscheduleAlert = (id) => notifee.cancelTriggerNotification(id)

/** Removes every alert, shown or waiting. */
export const clearAlerts = () => {
	taps.forget()
	return notifee.cancelAllNotifications()
}
