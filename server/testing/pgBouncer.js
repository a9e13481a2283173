import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { freePort } from './postgresCluster.js'

/** A real PgBouncer in transaction mode, on a free loopback port, in front of one database. `url` leads through it. */
export const startPgBouncer = async (databaseUrl) => {
	const url = new URL(databaseUrl)
	const port = await freePort()
	const folder = mkdtempSync(join(tmpdir(), 'shop-pgbouncer-'))
	const settingsFile = join(folder, 'pgbouncer.ini')
	const settings = [
		'[databases]',
		`* = host=${url.hostname} port=${url.port} user=${url.username}`,
		'[pgbouncer]',
		'listen_addr = 127.0.0.1',
		`listen_port = ${port}`,
		'unix_socket_dir =',
		'auth_type = any',
		'pool_mode = transaction',
		// Fewer than the shop opens, so that its connections really share them.
		'default_pool_size = 4',
	]
	writeFileSync(settingsFile, settings.join('\n'))
	chmodSync(folder, 0o755)

	// PgBouncer refuses to run as root, and Debian keeps it in /usr/sbin.
	const args = process.getuid() === 0 ? ['--user=postgres', settingsFile] : [settingsFile]
	const child = spawn('pgbouncer', args, { env: { PATH: `${process.env.PATH}:/usr/sbin` } })
	const closed = once(child, 'close')
	let log = ''
	await new Promise((resolve, reject) => {
		child.stderr.on('data', (chunk) => /process up/.test((log += chunk)) && resolve())
		closed.then(() => reject(new Error(`PgBouncer did not start:\n${log}`)), reject)
	})

	url.port = port
	const stop = async () => {
		child.kill('SIGQUIT')
		await closed
		rmSync(folder, { recursive: true })
	}
	return { url: url.href, stop }
}
