import { remindersOf, SECOND, toEpochMs } from '@installment-shopping/rules'
import { createSlice } from '@reduxjs/toolkit'
import { scheduleAlert, showAlert, unscheduleAlert, waitingAlertIds } from '../device/alerts'
import i18n from '../locales'
import { selectClockOffset, selectLanguage, selectShopTime } from './settings'
import { selectUser } from './user'

// iOS holds 64 at most.
const PLANNED_REMINDERS = 30
// Notifee refuses a moment that has passed by the time it is asked.
const LEAD_TIME = 10 * SECOND

// `taken` has the tags of the reminders that this phone has scheduled or shown. One that no longer waits in the system
// has been shown. `dueDates` has the date for which each was planned.
const alerts = createSlice({
	name: 'alerts',
	initialState: { taken: [], dueDates: {} },
	reducers: { remindersChanged: (state, { payload }) => ({ ...state, ...payload }) },
})

export default alerts.reducer

// Work on alerts is queued, so that a plan cannot overtake a push or a sign-out. Its buyer may have left before it
// starts or ends. A failure is only logged: the inbox still has the news. `work` may return changes to the slice.
const queueForBuyer =
	(work) =>
	(dispatch, getState, { alertQueue }) => {
		const { id } = selectUser(getState()) ?? {}
		const isStillHere = () => id && selectUser(getState())?.id === id
		return alertQueue(async () => {
			const changes = isStillHere() && (await work(getState(), i18n.getFixedT(selectLanguage(getState()))))
			if (changes && isStillHere()) dispatch(alerts.actions.remindersChanged(changes))
		}).catch(console.warn)
	}

const androidChannel = (type, t) => ({ id: type, name: t(`notifications.types.${type}`) })

/** Shows a push, unless it is a reminder that the phone has already shown by itself. */
export const showPush = ({ id, type, title, body, tag }, target) =>
	queueForBuyer(async ({ alerts: { taken } }, t) => {
		if (taken.includes(tag)) {
			if (!(await waitingAlertIds()).includes(tag)) return null
			await unscheduleAlert(tag)
		}
		await showAlert({ id: tag ?? id, title, body, target, channel: androidChannel(type, t) })
		return tag && !taken.includes(tag) ? { taken: [...taken, tag] } : null
	})

/** Shows a reply from support, in place of the one before. */
export const showChatReply = (text, target) =>
	queueForBuyer(async (state, t) => {
		const title = t('chat.title')
		await showAlert({ id: 'chat', title, body: text, target, channel: { id: 'chat', name: title } })
	})

const listReminders = (orders, now) =>
	orders
		.flatMap((order) => remindersOf(order, now, PLANNED_REMINDERS).map((reminder) => ({ ...reminder, ref: order.ref })))
		.sort((one, other) => toEpochMs(one.at) - toEpochMs(other.at))

// It names no amount: a payment from another phone would make it wrong.
const toAlert = ({ tag, orderId, ref, dueDate }, t) => ({
	id: tag,
	target: { orderId },
	title: t('notifications.reminder.title'),
	body: t('notifications.reminder.body', { ref, dueDate }),
	channel: androidChannel('reminder', t),
})

/** Has the system hold the next reminders of these orders, and no others, so that they reach a closed app. */
export const planReminders = (orders) =>
	queueForBuyer(async (state, t) => {
		const waiting = await waitingAlertIds()
		const { taken, dueDates = {} } = state.alerts
		const now = selectShopTime(state)
		const reminders = listReminders(orders, now)
		const isAhead = ({ at }) => toEpochMs(at) > now + LEAD_TIME
		// A delivery that is undone and made again gives the same tags new dates.
		const hasMoved = ({ tag, dueDate }) => tag in dueDates && dueDates[tag] !== dueDate
		const wasShown = (reminder) =>
			taken.includes(reminder.tag) && !waiting.includes(reminder.tag) && !hasMoved(reminder)

		const planned = reminders.filter((reminder) => isAhead(reminder) && !wasShown(reminder)).slice(0, PLANNED_REMINDERS)
		// One whose time has come stays as it is: Android may be a little late with it.
		const kept = reminders.filter(
			(reminder) => wasShown(reminder) || (!isAhead(reminder) && waiting.includes(reminder.tag)),
		)

		const wanted = [...kept, ...planned].map(({ tag }) => tag)
		await Promise.all(waiting.filter((tag) => !wanted.includes(tag)).map(unscheduleAlert))
		const accepted = await Promise.all(
			planned.map((reminder) => scheduleAlert(toAlert(reminder, t), toEpochMs(reminder.at) - selectClockOffset(state))),
		)
		const nowTaken = [...kept, ...planned.filter((_, position) => accepted[position])]
		return {
			taken: nowTaken.map(({ tag }) => tag),
			dueDates: Object.fromEntries(nowTaken.map(({ tag, dueDate }) => [tag, dueDate])),
		}
	})
