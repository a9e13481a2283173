import { EventEmitter } from 'node:events'

/** The clock of a live shop. */
export const systemClock = { now: () => new Date() }

/** Work that goes on after its request has been answered, and that a stop waits for. */
const createTasks = (log) => {
	const running = new Set()
	return {
		run: (name, work) => {
			const task = (async () => work())()
				.catch((err) => log.error({ err, task: name }, 'task failed'))
				.finally(() => running.delete(task))
			running.add(task)
			return task
		},
		drain: async () => {
			while (running.size > 0) await Promise.all(running)
		},
	}
}

/**
 * What all of the server's logic is handed: `db` (with its `relayPool` on PostgreSQL), `clock`, `operators`, `sms` and
 * `log`. Its `events` carry what a committed transaction announced.
 */
export const createShop = ({ db, relayPool, clock, operators, sms, log }) => ({
	db,
	relayPool,
	clock,
	operators,
	sms,
	log,
	events: new EventEmitter(),
	tasks: createTasks(log),
	stopping: new AbortController(),
})
