import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { freePort } from './postgresCluster.js'
import { startProgram } from './programs.js'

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

	// PgBouncer refuses to run as root.
	const args = process.getuid() === 0 ? ['--user=postgres', settingsFile] : [settingsFile]
	const pooler = await startProgram('pgbouncer', args, port)

	url.port = port
	const stop = async () => {
		await pooler.stop()
		rmSync(folder, { recursive: true })
	}
	return { url: url.href, stop }
}
