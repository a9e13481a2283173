import { createWriteStream } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import multipart from '@fastify/multipart'
import pLimit from 'p-limit'
import { cleanUpload, storeImage } from '../catalog/images.js'
import { Refusal } from '../http/refusal.js'
import { record, routeSchema, text } from '../http/schemas.js'
import { logAction } from './auditLog.js'

const MAX_UPLOAD_BYTES = 20 * 1024 * 1024

const saveFile = async (request, path) => {
	const { file } = await request.file()
	await pipeline(file, createWriteStream(path))
	return { isTooLarge: file.truncated }
}

// An error of our own disk, such as a full one, is not the picture's fault.
const ignoreBadUpload = (error) => {
	if (['open', 'write'].includes(error.syscall)) throw error
}

/** Reads an upload through a temporary file. Held in memory, a photo would be copied several times. */
const readUpload = async (request) => {
	const folder = await mkdtemp(join(tmpdir(), 'shop-upload-'))
	const path = join(folder, 'picture')
	try {
		// A caller who left while waiting sends nothing more, and reading would never end.
		const upload = request.raw.destroyed ? null : await saveFile(request, path).catch(ignoreBadUpload)
		if (!upload) throw new Refusal(400, 'image_unreadable')
		if (upload.isTooLarge) throw new Refusal(413, 'request_too_large', { limit: MAX_UPLOAD_BYTES })
		return await cleanUpload(path)
	} finally {
		await rm(folder, { recursive: true })
	}
}

/** The upload of a picture for a product or an offer. */
export const imageRoutes = async (app, { shop }) => {
	// One is read at a time, so that only one is on the disk.
	const queue = pLimit(1)
	await app.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 } })
	app.post(
		'/images',
		{
			...routeSchema('Upload a picture, as one multipart file', record({ url: text }), { status: 201 }),
			bodyLimit: MAX_UPLOAD_BYTES,
		},
		async (request) => {
			const bytes = await queue(readUpload, request)
			const url = await storeImage(shop.db, bytes)
			await logAction(shop, { author: request.staff.username, action: 'image.add', target: url })
			return { url }
		},
	)
}
