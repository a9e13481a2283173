import pLimit from 'p-limit'
import Tinypool from 'tinypool'
import { MINUTE, SECOND } from '#rules'

// Pictures are resized one at a time in a child process, which ends when it has no work. So the shop does not keep the
// memory that they need, and a picture that crashes its decoder stops no payment.
const pool = new Tinypool({
	filename: new URL('./resizeWorker.js', import.meta.url).href,
	runtime: 'child_process',
	serialization: 'advanced',
	// Not the options that the shop's own process was started with.
	execArgv: [],
	minThreads: 0,
	maxThreads: 1,
	idleTimeout: 2 * SECOND,
})
// The pool reports here a child that died with no work to do. The next picture starts another.
pool.on('error', () => {})
const queue = pLimit(1)

const run = (name, task) => pool.run(task, { name, signal: AbortSignal.timeout(MINUTE) })

/** Gives `{ value }`, an upload as WebP of at most that width, or `{ problem }`. */
export const shrinkUpload = (path, width) =>
	// The next job gets a new process, so that one large picture's memory is not added to another's.
	queue(() => run('shrinkUpload', { path, width }).finally(() => pool.recycleWorkers()))

/** A stored picture as WebP of that width. `readBytes` is called in its turn, so that waiting costs no memory. */
export const makeSize = (readBytes, width) => queue(async () => run('makeSize', { bytes: await readBytes(), width }))
