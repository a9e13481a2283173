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

/** Runs a function of resizeWorker.js. `readBytes` is called when its turn comes, so that waiting costs no memory. */
export const resize = (name, readBytes, width) =>
	queue(async () => pool.run({ bytes: await readBytes(), width }, { name, signal: AbortSignal.timeout(MINUTE) }))
