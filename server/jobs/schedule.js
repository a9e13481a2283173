import { setTimeout } from 'node:timers/promises'
import { Cron } from 'croner'
import { OPERATORS, SECOND } from '#rules'
import { eraseDeletedAccounts } from '../accounts/deletion.js'
import { sendReminders } from '../orders/reminders.js'
import { cancelUnpaidOrders } from '../orders/cancel.js'
import { askBeforeCancelling, reconcilePayments } from '../payments/reconcile.js'
import { sendRefunds } from '../payments/sendRefunds.js'
import { publishOffers } from './publishOffers.js'
import { purgeExpired } from './purge.js'
import { sendQueuedSms } from './sendSms.js'

// Every job is a sweep over what is due, so any number of processes can run it, and it catches up after downtime.
const OPERATOR_NAMES = Object.keys(OPERATORS)
const LONGEST_WAIT_FOR_OPERATORS = 12 * SECOND

const withEachOperator = (shop, job) => Promise.all(OPERATOR_NAMES.map((operator) => job(shop, operator)))

const talkToOperator = (shop, operator) => Promise.all([reconcilePayments(shop, operator), sendRefunds(shop, operator)])

/** Asks the operators first, so that an order paid while we were down is confirmed and not cancelled. */
const closeUnpaidOrders = async (shop) => {
	const asking = shop.tasks.run('reconcile', () => withEachOperator(shop, askBeforeCancelling))
	await Promise.race([asking, setTimeout(LONGEST_WAIT_FOR_OPERATORS, null, { ref: false })])
	await cancelUnpaidOrders(shop)
}

const MINUTE_JOBS = {
	closeUnpaidOrders,
	reminders: (shop) => sendReminders(shop, 'reminder'),
	lateNotices: (shop) => sendReminders(shop, 'late'),
	sendQueuedSms,
	publishOffers,
	eraseDeletedAccounts,
}

/** Runs every job that is due, one after another, and resolves when all their work is done. */
export const runDueJobs = async (shop) => {
	await shop.tasks.drain()
	await withEachOperator(shop, talkToOperator)
	for (const job of [...Object.values(MINUTE_JOBS), purgeExpired]) await job(shop)
	await withEachOperator(shop, talkToOperator)
	await shop.tasks.drain()
}

/** Starts the timers, which end with the shop. Each job and each operator has its own, so none waits for another. */
export const startJobs = (shop) => {
	const timers = []
	const every = (pattern, name, job) =>
		timers.push(new Cron(pattern, { protect: true }, () => shop.tasks.run(name, job)))
	shop.stopping.signal.addEventListener('abort', () => timers.forEach((timer) => timer.stop()))
	for (const operator of OPERATOR_NAMES) every('*/10 * * * * *', operator, () => talkToOperator(shop, operator))
	for (const [name, job] of Object.entries(MINUTE_JOBS)) every('* * * * *', name, () => job(shop))
	every('30 * * * *', 'purge', () => purgeExpired(shop))
	shop.events.on('operatorWork', (operator) => shop.tasks.run(operator, () => talkToOperator(shop, operator)))
	shop.events.on('smsQueued', () => shop.tasks.run('sendQueuedSms', () => sendQueuedSms(shop)))
	shop.events.on('offerSaved', () => shop.tasks.run('publishOffers', () => publishOffers(shop)))
}
