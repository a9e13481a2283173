import helmet from '@fastify/helmet'

const DATA_HEADERS = { 'x-content-type-options': 'nosniff', 'strict-transport-security': 'max-age=31536000' }

const PAGE_HEADERS = {
	contentSecurityPolicy: {
		directives: {
			imgSrc: ["'self'", 'data:', 'blob:'],
			fontSrc: ["'self'", 'data:'],
			styleSrc: ["'self'", "'unsafe-inline'"],
			upgradeInsecureRequests: null,
		},
	},
}

// A page's headers are larger than a payment's whole reply, and do nothing for JSON or a picture.
const setHeaders = (request, reply, payload, done) => {
	if (/^(application\/json|image\/webp)/.test(reply.getHeader('content-type'))) reply.headers(DATA_HEADERS)
	else reply.helmet?.()
	done()
}

/** Adds to each reply the security headers that apply to its type. */
export const addSecurityHeaders = async (app) => {
	await app.register(helmet, { ...PAGE_HEADERS, global: false })
	app.addHook('onSend', setHeaders)
}
