import { after, DAY, lateSmsHoursAt, nextLateSmsMomentOf, standingOf } from '#rules'
import { BATCH, sweep } from '../db/sweep.js'
import { transact } from '../db/transaction.js'
import { asJson } from '../db/values.js'
import { writeSms } from '../notifications/sms.js'
import { readSettings } from '../settings/settings.js'
import { SmsNotSent } from '../sms/errors.js'

const lockNextDue = ({ db, now }) =>
	db
		.selectFrom('smsQueue')
		.innerJoin('users', 'users.id', 'smsQueue.userId')
		.select(['seq', 'userId', 'kind', 'details', 'sendAt', 'phone', 'language', 'deletionRequestedAt'])
		.where('sendAt', '<=', now)
		.orderBy('sendAt')
		.limit(1)
		.forUpdate('smsQueue')
		.skipLocked()
		.executeTakeFirst()

const remove = ({ db }, { seq }) => db.deleteFrom('smsQueue').where('seq', '=', seq).execute()
const postpone = ({ db }, { seq }, sendAt) =>
	db.updateTable('smsQueue').set({ sendAt }).where('seq', '=', seq).execute()

const readDebt = async ({ db, now }, userId) => {
	const orders = await db
		.selectFrom('orders')
		.selectAll()
		.where('userId', '=', userId)
		.where('inHistory', '=', false)
		.execute()
	const standings = orders.map((order) => standingOf(order, now))
	return {
		isLate: standings.some(({ arrears }) => arrears > 0),
		dueNow: standings.reduce((sum, { dueNow }) => sum + dueNow, 0),
	}
}

/** Decides on a late SMS when its time comes, since the buyer may have paid. Gives its text if it is to go now. */
const takeLateSms = async (tx, sms) => {
	const { isLate, dueNow } = await readDebt(tx, sms.userId)
	const { lateSms, sellerPhone } = await readSettings(tx.db)
	const { from, until } = lateSmsHoursAt(tx.now)
	if (!isLate) await remove(tx, sms)
	else if (!lateSms) await postpone(tx, sms, lateSmsHoursAt(until).from)
	else if (tx.now < from) await postpone(tx, sms, from)
	else {
		await postpone(tx, sms, nextLateSmsMomentOf(tx.now))
		const text = writeSms({ kind: 'late', details: { amount: dueNow, sellerPhone } }, sms.language)
		return { text, validity: until - tx.now }
	}
	return null
}

const takeOtherSms = async (tx, sms) => {
	await remove(tx, sms)
	// A deleted account's number may already belong to a new one.
	return sms.deletionRequestedAt ? null : { text: writeSms(sms, sms.language), validity: 2 * DAY }
}

const putBack = async (shop, sms) => {
	const { userId, kind, details, sendAt } = sms
	if (kind === 'late') return postpone(shop, sms, sendAt)
	// Behind the others, so that one which the gateway keeps refusing does not hold them up.
	const retry = { userId, kind, details: asJson(details), sendAt: after(shop.clock.now(), 1) }
	return shop.db.insertInto('smsQueue').values(retry).execute()
}

const sendOne = async (shop) => {
	// Taken off the queue before it is sent, so that neither another process nor a crash can send it twice.
	const { sms, message } = await transact(shop, async (tx) => {
		const due = await lockNextDue(tx)
		return { sms: due, message: due && (await (due.kind === 'late' ? takeLateSms : takeOtherSms)(tx, due)) }
	})
	try {
		if (message) await shop.sms.send(sms.phone, message.text, { validity: message.validity })
		return sms ? BATCH : 0
	} catch (err) {
		shop.log.warn({ err, kind: sms.kind }, 'SMS not confirmed')
		if (err instanceof SmsNotSent) await putBack(shop, sms)
		return 0
	}
}

/** Sends the queued SMS that are due. It stops at the gateway's first error, and the rest wait for the next run. */
export const sendQueuedSms = (shop) => sweep(shop, () => sendOne(shop))
