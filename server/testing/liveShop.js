import { startOperatorMocks } from '../operators/testing/index.js'
import { startKannelMock } from '../sms/testing/kannelMock.js'
import { spawnCli, startCli } from './cliProcess.js'
import { driveShop, ok } from './driver.js'

/** A URL that resolves nowhere. The mocks send callbacks to loopback in its place. */
export const PUBLIC_URL = 'https://shop.invalid'

/** The account that the driver's staff calls use. */
export const STAFF = { username: 'tester', password: 'a password for tests' }

/**
 * `serve` in child processes on one PostgreSQL database, against the operator and SMS mocks. The result drives the
 * first process, which also gets the callbacks. Each of `servers` has its own `driver`, and `serve` starts one more.
 */
export const startLiveShop = async ({ databaseUrl, processes = 1, env: more, cli, now }) => {
	const mocks = await startOperatorMocks({ now })
	const kannel = await startKannelMock()
	const started = []
	const env = {
		...mocks.env,
		...kannel.env,
		DATABASE_URL: databaseUrl,
		PUBLIC_URL,
		HOST: '127.0.0.1',
		PORT: '0',
		...more,
	}

	const staffTokenAt = async (url) => {
		await spawnCli(['staff', 'add', STAFF.username, '--password-stdin'], { cli, env, input: STAFF.password }).finished
		return (await ok(driveShop(url).call('POST', '/staff/session', { body: STAFF }))).token
	}

	const serve = async (changes) => {
		const server = await startCli(['serve'], { cli, env: { ...env, ...changes } })
		started.push(server)
		const driver = driveShop(server.url, { codeFor: kannel.codeFor, staffToken: () => staffTokenAt(server.url) })
		return { ...server, driver }
	}

	const stop = async () => {
		await Promise.all(started.map((server) => server.stop()))
		mocks.stop()
		kannel.stop()
	}

	const starts = await Promise.allSettled(Array.from({ length: processes }, () => serve()))
	const failure = starts.find(({ status }) => status === 'rejected')
	if (failure) await stop().then(() => Promise.reject(failure.reason))
	const servers = starts.map(({ value }) => value)
	mocks.sendCallbacksTo(servers[0].url)
	const output = () => started.map((server) => server.output()).join('')
	return { ...servers[0].driver, mocks, kannel, env, servers, serve, output, stop }
}
