import { sql } from 'kysely'
import { LIMITS, offerSchema } from '#rules'
import { insertRow, updateRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asId } from '../db/values.js'
import { checked } from '../http/input.js'
import { found } from '../http/refusal.js'
import { withdrawOffer } from '../notifications/inbox.js'
import { requireImages } from './images.js'
import { findProduct } from './products.js'

/** The query for offers that are running at that moment and lead to nothing hidden. */
export const runningOffers = (db, now) =>
	db
		.selectFrom('offers')
		.leftJoin('products', 'products.id', 'offers.productId')
		.selectAll('offers')
		.where('startsAt', '<=', now)
		.where('endsAt', '>', now)
		.where('products.active', 'is not', false)

/** The newest running offers. */
export const listOffers = (db, now) =>
	runningOffers(db, now).orderBy('offers.seq', 'desc').limit(LIMITS.pageSize).execute()

/** The query for every offer, running or not. Nobody sees one whose product is hidden. */
export const allOffers = (db) =>
	db
		.selectFrom('offers')
		.selectAll()
		.select(sql`exists (select from products where id = offers.product_id and not active)`.as('productHidden'))

/** One offer, running or not, or a 404. */
export const findOffer = async (db, id) =>
	found(await allOffers(db).where('id', '=', asId(id)).executeTakeFirst(), 'offer')

const saveOffer = (shop, fields, write) =>
	transact(shop, async ({ db, announce }) => {
		if (fields.productId) await findProduct(db, fields.productId, { withHidden: true })
		if (fields.imageUrl) await requireImages(db, [fields.imageUrl])
		announce('offerSaved')
		return findOffer(db, (await write(db)).id)
	})

/** Adds an offer. Buyers hear of it once it starts. */
export const addOffer = (shop, fields) => saveOffer(shop, fields, (db) => insertRow(db, 'offers', fields))

/** Edits an offer. One that buyers have heard of is not announced again. */
export const changeOffer = (shop, id, changes) =>
	saveOffer(shop, changes, async (db) => {
		const offer = await findOffer(db, id)
		return updateRow(db, 'offers', offer.id, checked(offerSchema, { ...offer, ...changes }))
	})

/** Deletes an offer, and takes it out of the inboxes that it has reached. */
export const removeOffer = (shop, id) =>
	transact(shop, async ({ db }) => {
		const offer = found(
			await db.deleteFrom('offers').where('id', '=', asId(id)).returningAll().executeTakeFirst(),
			'offer',
		)
		await withdrawOffer(db, offer.id)
		return offer
	})
