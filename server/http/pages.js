import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import fastifyStatic from '@fastify/static'
import { found } from './refusal.js'

const ONE_YEAR = 'public, max-age=31536000, immutable'

/** Serves a built single-page site under the plugin's prefix. Without the build, the API runs on alone. */
export const singlePageSite = async (scope, { folder }) => {
	const root = fileURLToPath(folder)
	if (!existsSync(root)) return
	await scope.register(fastifyStatic, { root, redirect: true, cacheControl: false, preCompressed: true })
	// The build has compressed the files. This header keeps the server from doing so again for an unusual encoding.
	scope.addHook('onRequest', async (request) => {
		request.headers['x-no-compression'] = 'true'
	})
	scope.addHook('onSend', async (request, reply) => {
		const isFingerprinted = request.url.includes('/assets/') && reply.statusCode < 400
		reply.header('cache-control', isFingerprinted ? ONE_YEAR : 'no-cache')
	})
	scope.get('', (request, reply) => reply.redirect(`${scope.prefix}/`))
	scope.setNotFoundHandler((request, reply) => {
		found(request.method === 'GET' && !request.url.includes('/assets/'), 'page')
		return reply.sendFile('index.html')
	})
}

/** Cached for good: for replies whose URL changes with their content. */
export const cacheForever = (reply) => reply.header('cache-control', ONE_YEAR)

/** A small page in the shop's colours. The caller passes only its own texts and checked values. */
export const plainPage = (reply, { language, title, body }) =>
	reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="${language}"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
body { font: 16px/1.5 system-ui, sans-serif; max-width: 360px; margin: 48px auto; padding: 0 16px; text-align: center; color: #F7F7F7; background: #0E0E1C }
a, button { display: block; box-sizing: border-box; width: 100%; margin-top: 8px; padding: 16px; border: 0; border-radius: 16px; font: inherit; font-weight: 500; color: #fff; background: #6759EF; text-decoration: none }
a + a, button + button { background: #1E2039 }
</style>
<h1>${title}</h1>
${body}
</html>`)
