import { buffer } from 'node:stream/consumers'
import multipart from '@fastify/multipart'
import pLimit from 'p-limit'
import { cleanUpload, storeImage } from '../catalog/images.js'
import { Refusal } from '../http/refusal.js'
import { record, routeSchema, text } from '../http/schemas.js'
import { logAction } from './auditLog.js'

const MAX_UPLOAD_BYTES = 20 * 1024 * 1024

const readFile = async (request) => {
	const { file } = await request.file()
	return { bytes: await buffer(file), isTooLarge: file.truncated }
}

const readUpload = async (request) => {
	// A caller who left while waiting sends nothing more, and reading would never end.
	const upload = request.raw.destroyed ? null : await readFile(request).catch(() => null)
	if (!upload) throw new Refusal(400, 'image_unreadable')
	if (upload.isTooLarge) throw new Refusal(413, 'request_too_large', { limit: MAX_UPLOAD_BYTES })
	return upload.bytes
}

/** The upload of a picture for a product or an offer. */
export const imageRoutes = async (app, { shop }) => {
	// One is read at a time, so that only one is in memory.
	const queue = pLimit(1)
	await app.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 } })
	app.post(
		'/images',
		{
			...routeSchema('Upload a picture, as one multipart file', record({ url: text }), { status: 201 }),
			bodyLimit: MAX_UPLOAD_BYTES,
		},
		async (request) => {
			const bytes = await queue(async () => cleanUpload(await readUpload(request)))
			const url = await storeImage(shop.db, bytes)
			await logAction(shop, { author: request.staff.username, action: 'image.add', target: url })
			return { url }
		},
	)
}
