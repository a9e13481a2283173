import { runningOffers } from '../catalog/offers.js'
import { updateRow } from '../db/rows.js'
import { BATCH, sweep } from '../db/sweep.js'
import { transact } from '../db/transaction.js'
import { NO_ID } from '../db/values.js'
import { offerTag } from '../notifications/inbox.js'
import { notify } from '../notifications/notify.js'

const unpublished = (db, now) => runningOffers(db, now).where('publishedAt', 'is', null)

/** Tells the next buyers after `lastId`, and gives them. The tag makes a second pass harmless. */
const tellNextBuyers = async (tx, offerId, lastId) => {
	// Read for each batch, since staff may edit, end or delete it meanwhile. The lock makes a deletion wait.
	const offer = await unpublished(tx.db, tx.now)
		.where('offers.id', '=', offerId)
		.forKeyShare('offers')
		.executeTakeFirst()
	if (!offer) return []
	const buyers = await tx.db
		.selectFrom('users')
		.select('id')
		.where('id', '>', lastId)
		.orderBy('id')
		.limit(BATCH)
		.execute()
	const notice = { kind: 'offer', details: { title: offer.title, productId: offer.productId }, tag: offerTag(offerId) }
	const notices = buyers.map(({ id }) => ({ ...notice, userId: id }))
	await notify(tx, notices)
	if (buyers.length < BATCH) await updateRow(tx.db, 'offers', offerId, { publishedAt: tx.now })
	return buyers
}

/** Tells buyers of each offer that has started. */
export const publishOffers = async (shop) => {
	for (const offer of await unpublished(shop.db, shop.clock.now()).orderBy('offers.seq').execute()) {
		let lastId = NO_ID
		await sweep(shop, async () => {
			const buyers = await transact(shop, (tx) => tellNextBuyers(tx, offer.id, lastId))
			lastId = buyers.at(-1)?.id
			return buyers.length
		})
	}
}
