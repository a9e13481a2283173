import { remindersOf, SECOND, timeOf } from '@installment-shopping/rules'
import { createSlice } from '@reduxjs/toolkit'
import { scheduleAlert, showAlert, unscheduleAlert, waitingAlertIds } from '../device/alerts'
import i18n from '../locales'
import { selectClockOffset, selectLanguage, shopTimeOf } from './settings'
import { selectUser } from './user'

// iOS holds 64 at most.
const PLANNED_REMINDERS = 30
// Notifee refuses a moment that has passed by the time it is asked.
const LEAD_TIME = 10 * SECOND

// The tags of the reminders that this phone has taken on. One that no longer waits in the system has been shown.
const alerts = createSlice({
	name: 'alerts',
	initialState: { taken: [] },
	reducers: { remindersTaken: (state, { payload }) => ({ taken: payload }) },
	selectors: { selectTaken: (state) => state.taken },
})

const { remindersTaken } = alerts.actions
const { selectTaken } = alerts.selectors
export default alerts.reducer

const wordsOf = (state) => i18n.getFixedT(selectLanguage(state))
const channelOf = (type, t) => ({ id: type, name: t(`notifications.types.${type}`) })

// Work on alerts is queued, so that a plan cannot overtake a push or a sign-out. Its buyer may have left before it
// starts or ends. A failure is only logged: the inbox still has the news.
const forThisBuyer =
	(work) =>
	(dispatch, getState, { alertQueue }) => {
		const { id } = selectUser(getState()) ?? {}
		const isStillHere = () => id && selectUser(getState())?.id === id
		return alertQueue(async () => {
			const taken = isStillHere() && (await work(getState()))
			if (taken && isStillHere()) dispatch(remindersTaken(taken))
		}).catch(console.warn)
	}

/** Shows a push, unless it is a reminder that the phone has already shown by itself. */
export const showPush = ({ id, type, title, body, orderId, tag }) =>
	forThisBuyer(async (state) => {
		const taken = selectTaken(state)
		if (taken.includes(tag)) {
			if (!(await waitingAlertIds()).includes(tag)) return null
			await unscheduleAlert(tag)
		}
		await showAlert({ id: tag ?? id, title, body, orderId, channel: channelOf(type, wordsOf(state)) })
		return tag && !taken.includes(tag) ? [...taken, tag] : null
	})

const nextRemindersOf = (orders, now) =>
	orders
		.flatMap((order) => remindersOf(order, now, PLANNED_REMINDERS).map((reminder) => ({ ...reminder, ref: order.ref })))
		.sort((one, other) => timeOf(one.at) - timeOf(other.at))

// It names no amount: a payment from another phone would make it wrong.
const alertOf = ({ tag, orderId, ref, dueDate }, t) => ({
	id: tag,
	orderId,
	title: t('notifications.reminder.title'),
	body: t('notifications.reminder.body', { ref, dueDate }),
	channel: channelOf('reminder', t),
})

/** Has the system hold the next reminders of these orders, and no others, so that they reach a closed app. */
export const planReminders = (orders) =>
	forThisBuyer(async (state) => {
		const [waiting, taken] = [await waitingAlertIds(), selectTaken(state)]
		const now = shopTimeOf(state)
		const reminders = nextRemindersOf(orders, now)
		const isAhead = ({ at }) => timeOf(at) > now + LEAD_TIME
		const wasShown = ({ tag }) => taken.includes(tag) && !waiting.includes(tag)
		const planned = reminders.filter((reminder) => isAhead(reminder) && !wasShown(reminder)).slice(0, PLANNED_REMINDERS)
		// One whose time has come stays as it is: Android may be a little late with it.
		const kept = reminders
			.filter((reminder) => wasShown(reminder) || (!isAhead(reminder) && waiting.includes(reminder.tag)))
			.map(({ tag }) => tag)

		const wanted = [...kept, ...planned.map(({ tag }) => tag)]
		await Promise.all(waiting.filter((tag) => !wanted.includes(tag)).map(unscheduleAlert))
		const accepted = await Promise.all(
			planned.map((reminder) =>
				scheduleAlert(alertOf(reminder, wordsOf(state)), timeOf(reminder.at) - selectClockOffset(state)),
			),
		)
		return [...kept, ...planned.filter((_, position) => accepted[position]).map(({ tag }) => tag)]
	})
