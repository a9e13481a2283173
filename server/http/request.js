import { LANGUAGES } from '#rules'

/** The language that the caller's `Accept-Language` prefers. */
export const languageOf = (request) => request.language(LANGUAGES) || LANGUAGES[0]

/** The bearer token, or '' without one. */
export const tokenOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
