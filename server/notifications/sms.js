import { lateSmsHoursAt } from '#rules'
import { asJson } from '../db/values.js'
import { smsTexts as en } from './messages/en.js'
import { smsTexts as fr } from './messages/fr.js'

const TEXTS = { fr, en }

/** Queues an SMS in the transaction of its cause, so that neither exists without the other. */
export const queueSms = async ({ db, now, announce }, { userId, kind, details }) => {
	await db
		.insertInto('smsQueue')
		.values({ userId, kind, details: asJson(details), sendAt: now })
		.execute()
	announce('smsQueued')
}

/** Queues the late SMS of these buyers. Each has at most one, which stays queued from week to week while late. */
export const queueLateSms = async ({ db, now }, userIds) => {
	if (userIds.length === 0) return
	const sendAt = lateSmsHoursAt(now).from
	// In one order, so that two jobs never wait for each other's rows.
	const rows = [...userIds].sort().map((userId) => ({ userId, kind: 'late', details: '{}', sendAt }))
	await db
		.insertInto('smsQueue')
		.values(rows)
		.onConflict((conflict) => conflict.doNothing())
		.execute()
}

/** An SMS's text. One no-break space would make it cost three messages, since the 7-bit alphabet has none. */
export const writeSms = ({ kind, details }, language) => TEXTS[language][kind](details).replaceAll('\u00a0', ' ')
