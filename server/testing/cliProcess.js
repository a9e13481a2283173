import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** Runs the command line in a child process. `finished` gives its exit code and all that it printed. */
export const spawnCli = (args, { cli = 'server/cli.js', env, input = '' } = {}) => {
	const child = spawn(process.execPath, [cli, ...args], {
		env: { ...process.env, DATABASE_URL: '', DATABASE_DIRECT_URL: '', ...env },
	})
	let output = ''
	for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk))
	child.stdin.end(input)
	const finished = once(child, 'close').then(([code]) => ({ code, output }))
	const stop = (signal = 'SIGTERM') => {
		child.kill(signal)
		return finished
	}
	return { child, finished, stop, output: () => output }
}

/** Runs `demo` or `serve` until it says where it listens. */
export const startCli = async (args, options) => {
	const running = spawnCli(args, options)
	const url = await new Promise((resolve, reject) => {
		const watch = () => {
			const address = /is open[^]*?(http:\/\/127\.0\.0\.1:\d+)/.exec(running.output())?.[1]
			if (!address) return
			running.child.stdout.off('data', watch)
			resolve(address)
		}
		running.child.stdout.on('data', watch)
		running.finished.then(({ output }) => reject(new Error(`The shop did not start:\n${output}`)))
	})
	return { ...running, url }
}

/** A real demo on a free port. Without `data` it gets a folder of its own, which `stop` removes. */
export const startDemo = async ({ cli, args = [], data, env } = {}) => {
	const folder = data ?? mkdtempSync(join(tmpdir(), 'shop-demo-'))
	const start = (port, more) => startCli(['demo', '--port', port, '--data', folder, ...more], { cli, env })
	let running = await start('0', args)
	const { url } = running
	return {
		url,
		data: folder,
		output: () => running.output(),
		/** Stops the process and keeps its data. */
		halt: () => running.stop(),
		/** Stops the process and starts another on the same port and data. The clock carries on. */
		restart: async (signal) => {
			await running.stop(signal)
			running = await start(new URL(url).port, [])
		},
		stop: async () => {
			await running.stop()
			if (!data) rmSync(folder, { recursive: true, force: true })
		},
	}
}
