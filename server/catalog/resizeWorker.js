import sharp from 'sharp'

// This file runs in a process of its own, which resizer.js starts.
sharp.cache(false)
sharp.concurrency(1)

const MAX_HEIGHT = 1024

// Each limit keeps this process under 250 MB. A plain JPEG or PNG is shrunk line by line, but the others are held whole.
const UPLOAD_LIMITS = {
	jpeg: { megapixels: 110, side: 30_000 },
	png: { megapixels: 50, side: 10_000 },
	webp: { megapixels: 25, side: 10_000 },
	heif: { megapixels: 6, side: 10_000 },
}
const PROGRESSIVE_LIMIT = { megapixels: 13, side: 10_000 }

const open = (input) => sharp(input, { limitInputPixels: false, autoOrient: true, failOn: 'error' })

const findProblem = ({ format, isProgressive, width, height }) => {
	if (!UPLOAD_LIMITS[format]) return { code: 'image_unreadable' }
	const limit = isProgressive ? PROGRESSIVE_LIMIT : UPLOAD_LIMITS[format]
	const isTooLarge = width * height > limit.megapixels * 1_000_000 || Math.max(width, height) > limit.side
	return isTooLarge ? { code: 'image_too_large', ...limit } : null
}

/** Gives `{ value }`, an upload as WebP of at most that width, or `{ problem }`. */
export const shrinkUpload = async ({ path, width }) => {
	try {
		const problem = findProblem(await open(path).metadata())
		if (problem) return { problem }
		const image = open(path).resize(width, MAX_HEIGHT, { fit: 'inside', withoutEnlargement: true })
		return { value: await image.webp({ quality: 92 }).toBuffer() }
	} catch {
		return { problem: { code: 'image_unreadable' } }
	}
}

/** A stored picture as WebP of that width. A very tall one comes out narrower. */
export const makeSize = ({ bytes, width }) =>
	open(bytes).resize(width, MAX_HEIGHT, { fit: 'inside' }).webp({ quality: 78 }).toBuffer()
