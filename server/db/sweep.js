import { setTimeout } from 'node:timers/promises'

/** How many rows a job takes at a time, which bounds its memory and how long it holds locks. */
export const BATCH = 50

const LONGEST_PAUSE = 50

/**
 * Repeats a step, which returns how many rows it handled, until a batch is not full or the shop stops. After each
 * step it pauses for as long as the step took, up to 50 ms, so that a job does not slow down buyers' requests.
 */
export const sweep = async (shop, step) => {
	while (!shop.stopping.signal.aborted) {
		const startedAt = performance.now()
		if ((await step()) < BATCH) return
		await setTimeout(Math.min(performance.now() - startedAt, LONGEST_PAUSE))
	}
}
