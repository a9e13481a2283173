import { setTimeout } from 'node:timers/promises'
import Joi from 'joi'
import { sql } from 'kysely'
import { MINUTE, SECOND } from '#rules'
import { NotSent, RateLimited } from './errors.js'

// Calls do not arrive as evenly as they leave, so the shop stays a little under the operator's limit.
const MARGIN = 1.2
const CALLS_AT_ONCE = 25
const MAX_SLOWDOWN = 64
const SLOWDOWN_TIME = MINUTE
const LONGEST_PAUSE = MINUTE
const LONGEST_QUEUE = 10 * MINUTE
const LONGEST_WAIT_OF_A_REQUEST = 3 * SECOND

/** The setting for how many calls a second an operator accepts from the shop. */
export const callsPerSecondField = Joi.number().integer().min(1).max(100_000)

/** An operator counts calls in real time, whatever the shop's clock says. */
const realTimer = {
	now: Date.now,
	/** Ends early when the shop stops. */
	sleep: (time, signal) => setTimeout(time, undefined, { signal }).catch(() => {}),
}

/** How fast, and how many at a time, the jobs may call an operator. */
export const createPace = ({ callsPerSecond, callsAtOnce = CALLS_AT_ONCE, timer = realTimer }) => ({
	callsPerSecond,
	callsAtOnce,
	timer,
})

/**
 * Waits for the next free time slot to call an operator. All processes take their slots from one row, in one
 * statement, so together they keep to the operator's rate limit. Throws if the wait would pass `longestWait`.
 */
export const waitForSlot = async ({ db, operators, stopping }, operator, longestWait = Infinity) => {
	const pace = operators[operator]?.pace
	if (!pace) return
	const now = pace.timer.now()
	const gap = (MARGIN * SECOND) / pace.callsPerSecond
	const slowdown = sql`case when old.slowed_at > ${now - SLOWDOWN_TIME} then old.slowdown else 1 end`
	// A slot further ahead than any queue was booked by a process with a wrong clock, and is ignored.
	const lastSlot = sql`case when old.last_slot < ${now + LONGEST_QUEUE} then old.last_slot end`
	const slot = sql`greatest(${lastSlot} + ${gap}::float8 * ${slowdown}, ${now})`
	const { rows } = await sql`
		insert into operator_paces as old (operator, last_slot) values (${operator}, ${now})
		on conflict (operator) do update set last_slot = ${slot} where ${slot} <= ${now + longestWait}
		returning last_slot`.execute(db)
	if (rows.length === 0) throw new NotSent(`Too many calls to ${operator} are waiting`)
	const wait = rows[0].lastSlot - pace.timer.now()
	if (wait > 0) await pace.timer.sleep(wait, stopping.signal)
}

/**
 * After a 429, all processes pause as the operator asks, and then call it half as often as before. The full rate
 * returns after a minute with no 429. Those of one second count as one, since their calls left together.
 */
export const slowDown = async ({ db, operators }, operator, retryAfter) => {
	const pace = operators[operator]?.pace
	if (!pace) return
	const now = pace.timer.now()
	const resumeAt = now + Math.min(Math.max(retryAfter, SECOND), LONGEST_PAUSE)
	await sql`
		insert into operator_paces as old (operator, last_slot, slowdown, slowed_at)
		values (${operator}, ${resumeAt}, 2, ${now})
		on conflict (operator) do update set
			last_slot = greatest(old.last_slot, excluded.last_slot),
			slowdown = case when old.slowed_at > ${now - SLOWDOWN_TIME}
				then least(2 * old.slowdown, ${MAX_SLOWDOWN}) else 2 end,
			slowed_at = excluded.slowed_at
		where old.slowed_at <= ${now - SECOND}`.execute(db)
}

/** Makes a call whose slot has come, and slows down if the operator answers 429. */
export const callInSlot = async (shop, operator, call) => {
	try {
		return await call()
	} catch (error) {
		if (error instanceof RateLimited) await slowDown(shop, operator, error.retryAfter)
		throw error
	}
}

/** Makes a call that someone is waiting for, such as a callback's. It is not sent if no slot is free soon. */
export const callSoon = async (shop, operator, call) => {
	await waitForSlot(shop, operator, LONGEST_WAIT_OF_A_REQUEST)
	return callInSlot(shop, operator, call)
}
