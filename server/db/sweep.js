import { setTimeout } from 'node:timers/promises'

/** How many rows a job takes at a time, which bounds its memory and how long it holds locks. */
export const BATCH = 50

/**
 * Repeats a step, which says how many rows it handled, until a batch comes back short or the shop stops.
 * It rests as long as each step took, up to a moment, so that buyers' calls keep their share of the machine.
 */
export const sweep = async (shop, step) => {
	while (!shop.stopping.signal.aborted) {
		const startedAt = performance.now()
		if ((await step()) < BATCH) return
		await setTimeout(Math.min(performance.now() - startedAt, 50))
	}
}
