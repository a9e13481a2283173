import { normalizeIP } from '@fastify/rate-limit'
import { LANGUAGES } from '#rules'

/** The language that the caller's `Accept-Language` prefers. */
export const languageOf = (request) => request.language(LANGUAGES) || LANGUAGES[0]

/** The bearer token, or '' without one. */
export const readBearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''

/** The network that limits are counted by: an IPv4 address, or an IPv6 /64, which is what one subscriber gets. */
export const toNetwork = (ip) => normalizeIP(ip, 64)
