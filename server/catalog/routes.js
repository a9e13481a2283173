import Joi from 'joi'
import { searchSchema } from '#rules'
import { wholeList } from '../db/paging.js'
import { cacheForever } from '../http/pages.js'
import { cursorField, describe, page } from '../http/shapes.js'
import { listCategories } from './categories.js'
import { IMAGE_WIDTHS, imageOfWidth } from './images.js'
import { listOffers } from './offers.js'
import { findProduct, searchProducts } from './products.js'
import { categoryShape, offerShape, productShape } from './shapes.js'

/** The catalogue's filters with a place in the results. */
export const productQuery = searchSchema.keys({ cursor: cursorField })

const imageQuery = Joi.object({
	w: Joi.number()
		.valid(...IMAGE_WIDTHS)
		.default(640),
})

/** The public catalogue. */
export const catalogRoutes = async (app, { shop }) => {
	const { db, clock } = shop

	app.get('/categories', describe('The categories', page(categoryShape)), async () =>
		wholeList(await listCategories(db)),
	)

	app.get('/offers', describe('The running offers', page(offerShape)), async () =>
		wholeList(await listOffers(db, clock.now())),
	)

	app.get('/products', describe('Browse or search', page(productShape), { querystring: productQuery }), ({ query }) =>
		searchProducts(db, query),
	)

	app.get('/products/:id', describe('One product', productShape), ({ params }) => findProduct(db, params.id))

	app.get(
		'/media/:file',
		// Pictures have a count of their own, since one screen asks for many.
		{ schema: { summary: 'A picture as WebP', querystring: imageQuery }, config: { rateLimit: { max: 30_000 } } },
		async ({ params, query }, reply) => {
			const bytes = await imageOfWidth(db, params.file, query.w)
			return cacheForever(reply).type('image/webp').send(bytes)
		},
	)
}
