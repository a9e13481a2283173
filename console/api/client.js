import { after, MINUTE, toEpochMs } from '@installment-shopping/rules'
import { HttpError } from 'react-admin'
import { i18nProvider } from '../locales/index.js'

const SESSION_KEY = 'staff-session'
// Long enough for a picture or a year's ledger on a slow connection.
const TIMEOUT = 2 * MINUTE

let clockOffset = 0

/** The shop's own time, which a demo moves and a computer can get wrong. */
export const shopNow = () => after(Date.now(), clockOffset)

/** The signed-in member of staff, shared by the browser's tabs. */
export const session = {
	read: () => JSON.parse(localStorage.getItem(SESSION_KEY)),
	keep: ({ token, username }) => localStorage.setItem(SESSION_KEY, JSON.stringify({ token, username })),
	forget: () => localStorage.removeItem(SESSION_KEY),
}

const unanswered = (method, status) =>
	new HttpError(i18nProvider.translate(method === 'GET' ? 'common.unreachable' : 'common.unconfirmed'), status)

// For programs, the API starts some messages with the field's name. A form shows the message under that field instead.
const refusalText = ({ code, field, message }) =>
	code === 'idempotency_mismatch' ? i18nProvider.translate('common.alreadySaved') : message.replace(`${field}: `, '')

const buildUrl = (path, query = {}) => {
	const search = new URLSearchParams(Object.entries(query).filter(([, value]) => (value ?? '') !== ''))
	return search.size ? `${path}?${search}` : path
}

/** Calls the shop and gives what `read` makes of the reply. A failure is an error whose message is ready to show. */
export const callShop = async (method, path, { query, body, key, read = (response) => response.json() } = {}) => {
	const isJson = body !== undefined && !(body instanceof FormData)
	const token = session.read()?.token
	const fail = (status) => Promise.reject(unanswered(method, status))
	const response = await fetch(buildUrl(path, query), {
		method,
		body: isJson ? JSON.stringify(body) : body,
		signal: AbortSignal.timeout(TIMEOUT),
		headers: {
			'accept-language': i18nProvider.getLocale(),
			...(isJson && { 'content-type': 'application/json' }),
			...(key && { 'idempotency-key': key }),
			...(token && { authorization: `Bearer ${token}` }),
		},
	}).catch(() => fail(0))
	const shopTime = response.headers.get('shop-time')
	if (shopTime) clockOffset = toEpochMs(shopTime) - Date.now()
	if (response.ok) return Promise.resolve(read(response)).catch(() => fail(0))
	// A proxy's own error page is not JSON.
	const { error } = await response.json().catch(() => ({}))
	throw error?.message ? new HttpError(refusalText(error), response.status, error) : unanswered(method, response.status)
}
