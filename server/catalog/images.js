import { digest } from '../db/values.js'
import { found, Refusal, refuseProblem } from '../http/refusal.js'
import { makeSize, shrinkUpload } from './resizer.js'

/** The widths in which a picture is served. */
export const IMAGE_WIDTHS = [160, 320, 640, 1024]

const parseImageId = (url) => /([0-9a-f]{32})\.webp$/.exec(url)?.[1] ?? ''

/** Keeps a picture in the database, where every process sees it, and gives its URL. */
export const storeImage = async (db, bytes) => {
	const id = digest(bytes).slice(0, 32)
	await db
		.insertInto('images')
		.values({ id, bytes })
		.onConflict((conflict) => conflict.doNothing())
		.execute()
	return `/media/${id}.webp`
}

/** An uploaded file as it is stored: upright, no larger than is ever served, and without its camera's metadata. */
export const cleanUpload = async (path) => {
	const { value, problem } = await shrinkUpload(path, IMAGE_WIDTHS.at(-1))
	refuseProblem(problem)
	return value
}

/** Refuses URLs of pictures that were never uploaded. */
export const requireImages = async (db, urls) => {
	for (const url of urls) {
		const image = await db.selectFrom('images').select('id').where('id', '=', parseImageId(url)).executeTakeFirst()
		if (!image) throw new Refusal(400, 'image_not_uploaded')
	}
}

const readOrMakeSize = async (db, imageId, width) => {
	const image = await db
		.selectFrom('images')
		.leftJoin('imageSizes', (join) => join.onRef('imageId', '=', 'id').on('width', '=', width))
		.select('imageSizes.bytes')
		.where('id', '=', imageId)
		.executeTakeFirst()
	if (found(image, 'picture').bytes) return image.bytes
	const readSource = async () =>
		(await db.selectFrom('images').select('bytes').where('id', '=', imageId).executeTakeFirst()).bytes
	const bytes = await makeSize(readSource, width)
	await db
		.insertInto('imageSizes')
		.values({ imageId, width, bytes })
		.onConflict((conflict) => conflict.doNothing())
		.execute()
	return bytes
}

/**
 * Gives `readImage(file, width)`, for a picture as WebP. Each size is made on first request and kept. Those who ask
 * for the same one at the same time share one read or resize.
 */
export const createImageReader = (db) => {
	const pending = new Map()
	return (file, width) => {
		const imageId = parseImageId(file)
		const key = `${imageId}:${width}`
		if (!pending.has(key))
			pending.set(
				key,
				readOrMakeSize(db, imageId, width).finally(() => pending.delete(key)),
			)
		return pending.get(key)
	}
}
