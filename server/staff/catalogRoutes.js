import {
	categoryChangeSchema,
	categorySchema,
	offerChangeSchema,
	offerSchema,
	productChangeSchema,
	productSchema,
} from '#rules'
import { addCategory, changeCategory, findCategory, listCategories, removeCategory } from '../catalog/categories.js'
import { addOffer, allOffers, changeOffer, findOffer, removeOffer } from '../catalog/offers.js'
import { findProduct, searchProducts } from '../catalog/products.js'
import { productQuery } from '../catalog/routes.js'
import { addProduct, changeProduct } from '../catalog/saveProduct.js'
import { categoryReplySchema, offerReplySchema, productReplySchema } from '../catalog/schemas.js'
import { fetchPage, wholeList } from '../db/paging.js'
import {
	boolean,
	cursorQuery,
	routeSchema,
	extend,
	idempotentHeaders,
	dateTime,
	nullable,
	page,
	text,
	integer,
} from '../http/schemas.js'
import { logged } from './auditLog.js'

const RESOURCES = {
	category: {
		path: '/categories',
		replySchema: categoryReplySchema,
		schemas: { create: categorySchema, change: categoryChangeSchema, list: cursorQuery },
		list: async (db) => wholeList(await listCategories(db)),
		find: findCategory,
		add: addCategory,
		change: changeCategory,
		remove: removeCategory,
	},
	product: {
		path: '/products',
		replySchema: extend(productReplySchema, { keywords: text, stockSeen: integer }),
		// A record that is read, edited and sent back whole then leaves newly reserved stock alone.
		view: (product) => ({ ...product, stockSeen: product.stock }),
		schemas: { create: productSchema, change: productChangeSchema, list: productQuery },
		list: (db, query) => searchProducts(db, { ...query, withHidden: true }),
		find: (db, id) => findProduct(db, id, { withHidden: true }),
		add: addProduct,
		change: changeProduct,
	},
	offer: {
		path: '/offers',
		replySchema: extend(offerReplySchema, { publishedAt: nullable(dateTime), productHidden: boolean }),
		schemas: { create: offerSchema, change: offerChangeSchema, list: cursorQuery },
		list: (db, { cursor }) => fetchPage(allOffers(db), cursor),
		find: findOffer,
		add: addOffer,
		change: changeOffer,
		remove: removeOffer,
	},
}

const resourceRoutes = (
	app,
	shop,
	name,
	{ path, replySchema, schemas, view = (row) => row, list, find, add, change, remove },
) => {
	const read = async (db, id) => view(await find(db, id))
	const loggedAs = (verb, write, options) =>
		logged(shop, `${name}.${verb}`, async (tx, request) => view(await write(tx, request)), options)

	app.get(path, routeSchema(`List: ${name}`, page(replySchema), { querystring: schemas.list }), async ({ query }) => {
		const { items, next } = await list(shop.db, query)
		return { items: items.map(view), next }
	})
	app.get(`${path}/:id`, routeSchema(`Read: ${name}`, replySchema), ({ params }) => read(shop.db, params.id))
	app.post(
		path,
		routeSchema(`Add: ${name}`, replySchema, { body: schemas.create, headers: idempotentHeaders, status: 201 }),
		loggedAs('add', (tx, { body }) => add(tx, body), { readAgain: read }),
	)
	app.patch(
		`${path}/:id`,
		routeSchema(`Edit: ${name}`, replySchema, { body: schemas.change, headers: idempotentHeaders }),
		loggedAs('change', (tx, { params, body }) => change(tx, params.id, body), { readAgain: read, before: find }),
	)
	if (!remove) return
	app.delete(
		`${path}/:id`,
		routeSchema(`Delete: ${name}`, replySchema),
		loggedAs('remove', (tx, { params }) => remove(tx, params.id), {
			details: (row) => ({ name: row.name ?? row.title }),
		}),
	)
}

/** Products, categories and offers. A product is hidden, never deleted, since orders name it. */
export const catalogRoutes = async (app, { shop }) => {
	for (const [name, resource] of Object.entries(RESOURCES)) resourceRoutes(app, shop, name, resource)
}
