import Joi from 'joi'
import { Pool } from 'undici'
import { MINUTE, SECOND } from '#rules'
import { urlField, readVariables } from '../operators/settings.js'
import { SmsNotSent } from './errors.js'

// The SMS standard has room for 11 letters, or for a longer number.
const senderField = Joi.string()
	.pattern(/^(\+?\d{1,15}|[\x20-\x7e]{1,11})$/)
	.message('{{#label}} must be a phone number, or at most 11 letters and digits with no accent')

const KANNEL_SETTINGS = {
	baseUrl: ['KANNEL_URL', urlField.required()],
	username: ['KANNEL_USERNAME', Joi.string().required()],
	password: ['KANNEL_PASSWORD', Joi.string().required()],
	from: ['KANNEL_FROM', senderField],
	smsc: ['KANNEL_SMSC', Joi.string()],
}

const SEND_PATH = '/cgi-bin/sendsms'
// Latin text that the 7-bit SMS alphabet holds. Anything else needs UCS-2, which fits 70 characters to its 160.
const SEVEN_BIT = /^[\n -_a-z£èéùìòÇÉäöñüà]*$/
const CODING = { sevenBit: 0, ucs2: 2 }
const CONNECT_ERRORS = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT']

// A 503 in other words comes from a proxy, which may have passed the request on.
const isRefusal = ({ status, answer }) =>
	(status >= 400 && status < 500) || (status === 503 && answer.startsWith('Temporal failure'))

const createKannel = ({ baseUrl, ...account }, { timeout = 10 * SECOND } = {}) => {
	const { origin, pathname } = new URL(baseUrl)
	const path = pathname.replace(SEND_PATH, '').replace(/\/$/, '') + SEND_PATH
	const pool = new Pool(origin, { maxResponseSize: 64 * 1024, connect: { timeout: timeout / 2 } })

	// Errors are worded here, because the request holds the password, the number and the text.
	const request = async (query) => {
		try {
			const signal = AbortSignal.timeout(timeout)
			const { statusCode, body } = await pool.request({ method: 'GET', path, query, signal, idempotent: false })
			return { status: statusCode, answer: await body.text() }
		} catch ({ code }) {
			if (CONNECT_ERRORS.includes(code)) throw new SmsNotSent(`The SMS gateway cannot be reached (${code})`)
			throw new Error('The SMS gateway did not answer')
		}
	}

	return {
		/**
		 * Hands a text to the gateway, which drops it if it is still unsent after `validity` milliseconds. `isDelayed`
		 * means that the gateway's link to the carrier is down, and the text waits there.
		 */
		async send(to, text, { validity = 60 * MINUTE } = {}) {
			const coding = SEVEN_BIT.test(text) ? CODING.sevenBit : CODING.ucs2
			const fields = { ...account, to, text, coding, charset: 'UTF-8', validity: Math.ceil(validity / MINUTE) }
			const reply = await request(Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)))
			if (isRefusal(reply)) throw new SmsNotSent(`The SMS gateway answered ${reply.status}`)
			if (reply.status !== 202) throw new Error(`The SMS gateway answered ${reply.status}`)
			return { isDelayed: reply.answer.startsWith('3:') }
		},
	}
}

/** The Kannel gateway that the environment names, or what is wrong with its settings. */
export const configureKannel = (env, options) => {
	const { settings, problems } = readVariables(env, KANNEL_SETTINGS)
	return { sms: settings && createKannel(settings, options), problems }
}
