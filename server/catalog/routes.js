import Joi from 'joi'
import { searchSchema } from '#rules'
import { wholeList } from '../db/paging.js'
import { cacheForever } from '../http/pages.js'
import { cursorField, routeSchema, page } from '../http/schemas.js'
import { listCategories } from './categories.js'
import { createImageReader, IMAGE_WIDTHS } from './images.js'
import { listOffers } from './offers.js'
import { browseProductsAsJson, findProduct, searchProducts } from './products.js'
import { categoryReplySchema, offerReplySchema, productReplySchema } from './schemas.js'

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
	const readImage = createImageReader(db)

	app.get('/categories', routeSchema('The categories', page(categoryReplySchema)), async () =>
		wholeList(await listCategories(db)),
	)

	app.get('/offers', routeSchema('The running offers', page(offerReplySchema)), async () =>
		wholeList(await listOffers(db, clock.now())),
	)

	app.get(
		'/products',
		routeSchema('Browse or search', page(productReplySchema), { querystring: productQuery }),
		({ query }, reply) => {
			reply.type('application/json; charset=utf-8')
			return query.q === undefined ? browseProductsAsJson(db, query) : searchProducts(db, query)
		},
	)

	app.get('/products/:id', routeSchema('One product', productReplySchema), ({ params }) => findProduct(db, params.id))

	app.get(
		'/media/:file',
		// Pictures have a count of their own, since one screen asks for many.
		{ schema: { summary: 'A picture as WebP', querystring: imageQuery }, config: { rateLimit: { max: 30_000 } } },
		async ({ params, query }, reply) => {
			const bytes = await readImage(params.file, query.w)
			return cacheForever(reply).type('image/webp').send(bytes)
		},
	)
}
