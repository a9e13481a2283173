import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { freePort } from '../../testing/postgresCluster.js'
import { readSample, startProgram, waitFor } from '../../testing/programs.js'

const FAKE_SMS_CENTRE = '/usr/lib/kannel/test/fakesmsc'
const PASSWORD = 'kannel&password'

/** Debian's Kannel with the sample settings, and its fake SMS centre as the carrier. The link is down at first. */
export const startKannel = async () => {
	const folder = mkdtempSync(join(tmpdir(), 'shop-kannel-'))
	const ports = { admin: await freePort(), smsbox: await freePort(), send: await freePort(), link: await freePort() }
	const file = join(folder, 'kannel.conf')
	const settings = readSample('kannel.conf', [
		['KANNEL_SECRET', PASSWORD],
		['= 13000', `= ${ports.admin}`],
		['= 13001', `= ${ports.smsbox}`],
		['= 13013', `= ${ports.send}`],
		['/var/log/kannel', folder],
		[/smsc = smpp[^]*/g, `smsc = fake\nport = ${ports.link}\nconnect-allow-ip = 127.0.0.1\n`],
	])
	writeFileSync(file, settings)
	const readStatus = async () =>
		(await fetch(`http://127.0.0.1:${ports.admin}/status.txt?password=${encodeURIComponent(PASSWORD)}`)).text()

	const bearerbox = await startProgram('bearerbox', [file], ports.smsbox)
	const smsbox = await startProgram('smsbox', [file], ports.send)
	let centre

	/** The texts that reached the carrier for a number. */
	const listTexts = (phone) =>
		[...centre.output().matchAll(/Got message \d+: <(\S+) (\S+) \w+ (.*)>/g)]
			.map(([, from, to, text]) => ({ from, to, text }))
			.filter(({ to }) => to === phone)

	return {
		env: { KANNEL_URL: `http://127.0.0.1:${ports.send}`, KANNEL_USERNAME: 'shop', KANNEL_PASSWORD: PASSWORD },
		async connectCarrier() {
			centre = await startProgram(FAKE_SMS_CENTRE, [
				'-H',
				'127.0.0.1',
				'-r',
				String(ports.link),
				'-m',
				'0',
				'1 2 text x',
			])
			await waitFor(async () => /FAKE.*\(online/.test(await readStatus()))
		},
		/** Waits for a number's first text. */
		textFor: (phone) => waitFor(() => listTexts(phone)[0]),
		readLogs: () => ['bearerbox', 'smsbox'].map((name) => readFileSync(join(folder, `${name}.log`), 'utf8')).join(''),
		async stop() {
			for (const program of [centre, smsbox, bearerbox]) await program?.stop()
			rmSync(folder, { recursive: true })
		},
	}
}
