import { startMockServer } from '../../operators/testing/mockServer.js'

const USERNAME = 'shop'
const PASSWORD = 'kannel mock&password'

/** Kannel's sendsms interface on loopback. It keeps what it accepts in `messages`. */
export const startKannelMock = async () => {
	const messages = []
	const latest = new Map()

	const send = ({ url }) => {
		const { username, password, ...message } = Object.fromEntries(url.searchParams)
		if (username !== USERNAME || password !== PASSWORD) return [403, 'Authorization failed for sendsms']
		if (!/^\+\d+$/.test(message.to)) return [400, 'Missing receiver number, rejected']
		messages.push(message)
		latest.set(message.to, message.text)
		return [202, '0: Accepted for delivery']
	}

	const mock = await startMockServer({ send: [/^GET \/cgi-bin\/sendsms$/, send] })
	return Object.assign(mock, {
		env: { KANNEL_URL: mock.url, KANNEL_USERNAME: USERNAME, KANNEL_PASSWORD: PASSWORD },
		messages,
		/** The code in the latest text sent to that number, given as +225 and ten digits. */
		codeFor: (phone) => latest.get(phone)?.match(/\b\d{6}\b/)?.[0],
	})
}
