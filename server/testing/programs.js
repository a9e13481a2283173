import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { connect } from 'node:net'
import { setTimeout } from 'node:timers/promises'

/** Asks again and again until `check` gives something, and returns that. It fails after a minute. */
export const waitFor = async (check) => {
	const signal = AbortSignal.timeout(60_000)
	for (;;) {
		const result = await check()
		if (result) return result
		await setTimeout(20, undefined, { signal })
	}
}

const isListening = async (port) => {
	const socket = connect(port, '127.0.0.1')
	const isOpen = await once(socket, 'connect').then(Boolean, () => false)
	socket.destroy()
	return isOpen
}

/** Runs one of Debian's server programs, which are in /usr/sbin. With `port`, it returns once that port is open. */
export const startProgram = async (name, args, port) => {
	const child = spawn(name, args, { env: { PATH: `${process.env.PATH}:/usr/sbin` } })
	let output = ''
	for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk))
	await once(child, 'spawn')
	const closed = once(child, 'close')
	await waitFor(() => {
		if (child.exitCode !== null || child.signalCode) throw new Error(`${name} did not start:\n${output}`)
		return !port || isListening(port)
	})
	const stop = async () => {
		child.kill('SIGKILL')
		await closed
	}
	return { output: () => output, stop }
}

/** One of the samples in deploy/, with each of `changes` made. A change that matches nothing is an error. */
export const readSample = (name, changes) =>
	changes.reduce(
		(text, [from, to]) => {
			const changed = text.replaceAll(from, to)
			if (changed === text) throw new Error(`${name} has no ${from}`)
			return changed
		},
		readFileSync(new URL(`../../deploy/${name}`, import.meta.url), 'utf8'),
	)
