import { runningOffers } from '../catalog/offers.js'
import { updateRow } from '../db/rows.js'
import { BATCH, sweep } from '../db/sweep.js'
import { transact } from '../db/transaction.js'
import { NO_ID } from '../db/values.js'
import { notify } from '../notifications/notify.js'

// The tag makes a second pass harmless, whether by another process or after a crash.
const publish = async (shop, offer) => {
	let lastId = NO_ID
	await sweep(shop, async () => {
		const buyers = await shop.db
			.selectFrom('users')
			.select('id')
			.where('id', '>', lastId)
			.orderBy('id')
			.limit(BATCH)
			.execute()
		const notice = { kind: 'offer', details: { title: offer.title }, tag: `offer:${offer.id}` }
		await transact(shop, (tx) =>
			notify(
				tx,
				buyers.map(({ id }) => ({ ...notice, userId: id })),
			),
		)
		lastId = buyers.at(-1)?.id
		if (buyers.length < BATCH) await updateRow(shop.db, 'offers', offer.id, { publishedAt: shop.clock.now() })
		return buyers.length
	})
}

/** Tells buyers of each offer that has started. */
export const publishOffers = async (shop) => {
	const offers = await runningOffers(shop.db, shop.clock.now())
		.where('publishedAt', 'is', null)
		.orderBy('offers.seq')
		.execute()
	for (const offer of offers) await publish(shop, offer)
}
