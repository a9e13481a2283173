import Joi from 'joi'
import { createHttp } from '../operators/http.js'
import { isAccepted, unexpected } from '../operators/replies.js'
import { addressField, readSettings } from '../operators/settings.js'

const KANNEL_SETTINGS = {
	baseUrl: ['KANNEL_URL', addressField.required()],
	username: ['KANNEL_USERNAME', Joi.string().required()],
	password: ['KANNEL_PASSWORD', Joi.string().required()],
	from: ['KANNEL_FROM', Joi.string().max(16)],
	smsc: ['KANNEL_SMSC', Joi.string()],
}

const SEND_PATH = '/cgi-bin/sendsms'
// Latin text that the 7-bit SMS alphabet holds. Anything else needs UCS-2, which fits 70 characters to its 160.
const SEVEN_BIT = /^[\n -_a-z£èéùìòÇÉäöñüà]*$/
const [CODING_7_BIT, CODING_UCS2] = [0, 2]
// Only sign-in codes are sent, and a late one is of no use.
const VALIDITY_MINUTES = 5

const createKannel = ({ baseUrl, ...account }, options) => {
	const http = createHttp('The SMS gateway', { ...options, baseUrl: baseUrl.replace(SEND_PATH, '') })
	return {
		async send(to, text) {
			const coding = SEVEN_BIT.test(text) ? CODING_7_BIT : CODING_UCS2
			const fields = { ...account, to, text, coding, charset: 'UTF-8', validity: VALIDITY_MINUTES }
			const query = new URLSearchParams(Object.entries(fields).filter(([, value]) => value !== undefined))
			const reply = await http.inTime((signal) => http.send({ path: `${SEND_PATH}?${query}`, signal }))
			if (!isAccepted(reply)) throw unexpected(reply)
		},
	}
}

/** The Kannel gateway that the environment names, if any. `send` resolves when the gateway has accepted the text. */
export const configureKannel = (env, options) => {
	const { settings, problems } = readSettings(env, KANNEL_SETTINGS)
	return { sms: settings && createKannel(settings, options), problems }
}
