import { Cron } from 'croner'
import pLimit from 'p-limit'
import { OPERATORS } from '#rules'
import { eraseDeletedAccounts } from '../accounts/erasure.js'
import { sendReminders } from '../orders/reminders.js'
import { cancelUnpaidOrders } from '../payments/expiry.js'
import { reconcilePayments } from '../payments/reconcile.js'
import { sendRefunds } from '../payments/sendRefunds.js'
import { publishOffers } from './publishOffers.js'
import { purgeExpired } from './purge.js'
import { sendQueuedSms } from './sendSms.js'

// Every job is a sweep over what is due, so any number of processes can run it, and it catches up after downtime.
const OPERATOR_NAMES = Object.keys(OPERATORS)
const OPERATOR_JOBS = [reconcilePayments, sendRefunds]

const MINUTE_JOBS = {
	cancelUnpaidOrders,
	reminders: (shop) => sendReminders(shop, 'reminder'),
	lateNotices: (shop) => sendReminders(shop, 'late'),
	sendQueuedSms,
	publishOffers,
	eraseDeletedAccounts,
}

const runOperatorJobs = async (shop) => {
	for (const job of OPERATOR_JOBS) for (const operator of OPERATOR_NAMES) await job(shop, operator)
}

/**
 * Gives a function that starts an operator's job. However often it is called, one run is active and at most one
 * waits: many runs at once would book the operator's time slots far ahead.
 */
const createTrigger = (shop, operator, job) => {
	const oneAtATime = pLimit(1)
	return () => {
		if (oneAtATime.pendingCount === 0) shop.tasks.run(operator, () => oneAtATime(job, shop, operator))
	}
}

/** Runs every job that is due, one after another, and resolves when all their work is done. */
export const runDueJobs = async (shop) => {
	await shop.tasks.drain()
	await runOperatorJobs(shop)
	for (const job of [...Object.values(MINUTE_JOBS), purgeExpired]) await job(shop)
	await runOperatorJobs(shop)
	await shop.tasks.drain()
}

/** Starts the timers, which end with the shop. Each job and each operator has its own, so none waits for another. */
export const startJobs = (shop) => {
	const timers = []
	const every = (pattern, name, job) =>
		timers.push(new Cron(pattern, { protect: true }, () => shop.tasks.run(name, job)))
	shop.stopping.signal.addEventListener('abort', () => timers.forEach((timer) => timer.stop()))
	for (const operator of OPERATOR_NAMES) {
		const triggers = OPERATOR_JOBS.map((job) => createTrigger(shop, operator, job))
		const trigger = () => triggers.forEach((start) => start())
		every('*/10 * * * * *', operator, trigger)
		shop.events.on('operatorWork', (name) => name === operator && trigger())
	}
	for (const [name, job] of Object.entries(MINUTE_JOBS)) every('* * * * *', name, () => job(shop))
	every('30 * * * *', 'purge', () => purgeExpired(shop))
	shop.events.on('smsQueued', () => shop.tasks.run('sendQueuedSms', () => sendQueuedSms(shop)))
	shop.events.on('offerSaved', () => shop.tasks.run('publishOffers', () => publishOffers(shop)))
}
