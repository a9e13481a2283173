import { digest } from '../db/values.js'
import { found, Refusal } from '../http/refusal.js'

/** The widths in which a picture is served. */
export const IMAGE_WIDTHS = [160, 320, 640, 1024]

const MAX_PIXELS = 110_000_000
const UPLOAD_FORMATS = ['jpeg', 'png', 'webp', 'heif']

// Loaded on first use: most processes never resize anything, and sharp is heavy.
const open = async (bytes) => {
	const { default: sharp } = await import('sharp')
	sharp.cache(false)
	return sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true, failOn: 'error' })
}

const idOf = (url) => /([0-9a-f]{32})\.webp$/.exec(url)?.[1] ?? ''

/** Keeps a picture in the database, where every process sees it, and gives its address. */
export const storeImage = async (db, bytes) => {
	const id = digest(bytes).slice(0, 32)
	await db
		.insertInto('images')
		.values({ id, bytes })
		.onConflict((conflict) => conflict.doNothing())
		.execute()
	return `/media/${id}.webp`
}

/** An upload as it is stored: upright, no larger than is ever served, and without its camera's metadata. */
export const cleanUpload = async (bytes) => {
	const side = IMAGE_WIDTHS.at(-1)
	try {
		const image = await open(bytes)
		if (!UPLOAD_FORMATS.includes((await image.metadata()).format)) throw new Error('not a photograph format')
		return await image.resize(side, side, { fit: 'inside', withoutEnlargement: true }).webp({ quality: 92 }).toBuffer()
	} catch {
		throw new Refusal(400, 'image_unreadable')
	}
}

/** Refuses addresses of pictures that were never uploaded. */
export const requireImages = async (db, urls) => {
	for (const url of urls) {
		const image = await db.selectFrom('images').select('id').where('id', '=', idOf(url)).executeTakeFirst()
		if (!image) throw new Refusal(400, 'image_not_uploaded')
	}
}

/** A picture as WebP of that width. Each size is made on first request and kept. */
export const imageOfWidth = async (db, file, width) => {
	const imageId = idOf(file)
	const made = await db
		.selectFrom('imageSizes')
		.select('bytes')
		.where('imageId', '=', imageId)
		.where('width', '=', width)
		.executeTakeFirst()
	if (made) return made.bytes
	const source = found(
		await db.selectFrom('images').select('bytes').where('id', '=', imageId).executeTakeFirst(),
		'picture',
	)
	const bytes = await (await open(source.bytes)).resize({ width }).webp({ quality: 78 }).toBuffer()
	await db
		.insertInto('imageSizes')
		.values({ imageId, width, bytes })
		.onConflict((conflict) => conflict.doNothing())
		.execute()
	return bytes
}
