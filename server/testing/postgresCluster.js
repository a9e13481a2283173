import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

const execute = promisify(execFile)

/** A loopback port that nothing listens on. */
export const freePort = async () => {
	const server = createServer().listen(0, '127.0.0.1')
	await once(server, 'listening')
	const { port } = server.address()
	await promisify(server.close).call(server)
	return port
}

/** The path of one of PostgreSQL's programs, which Debian keeps off the PATH. */
export const postgresProgram = async (name) => join((await execute('pg_config', ['--bindir'])).stdout.trim(), name)

/** A PostgreSQL cluster of our own, in a temporary folder and on a free loopback port, with any extra `settings`. */
export const startCluster = async (settings = {}) => {
	const folder = mkdtempSync(join(tmpdir(), 'shop-postgres-'))
	const port = await freePort()
	const data = join(folder, 'data')
	const run = async (name, args) => {
		const command = [await postgresProgram(name), '-D', data, ...args]
		// PostgreSQL refuses to run as root.
		const [program, ...rest] = process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--', ...command] : command
		await execute(program, rest, { cwd: folder })
	}
	if (process.getuid() === 0) await execute('chown', ['postgres', folder])
	await run('initdb', ['-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync'])
	const all = {
		port,
		listen_addresses: '127.0.0.1',
		unix_socket_directories: folder,
		max_connections: 300,
		...settings,
	}
	const options = Object.entries(all).map(([name, value]) => `-c ${name}=${value}`)
	const start = () => run('pg_ctl', ['start', '-w', '-l', join(folder, 'log'), '-o', options.join(' ')])
	const halt = (mode) => run('pg_ctl', ['stop', '-w', '-m', mode])
	await start()
	return {
		url: `postgres://postgres@127.0.0.1:${port}/postgres`,
		/** The same database through a Unix socket, which costs less for each query. */
		socketUrl: `postgres://postgres@${encodeURIComponent(folder)}:${port}/postgres`,
		/** 'immediate' is a crash: the next start recovers from the log. */
		restart: (mode = 'immediate') => halt(mode).then(start),
		stop: () => halt('immediate').then(() => rmSync(folder, { recursive: true, force: true })),
	}
}
