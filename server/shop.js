import { EventEmitter } from 'node:events'

/** The clock of a live shop. */
export const systemClock = { now: () => new Date() }

/** Background tasks. They go on after their request has been answered, and a shutdown waits for them. */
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
 * The dependencies that the server's functions receive: `db` (with its `relayPool` on PostgreSQL), `clock`, `operators`, `sms` and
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
