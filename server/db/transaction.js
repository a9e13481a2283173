/**
 * Runs work in one transaction, or in the caller's if it has one. The work gets the shop with the transaction as
 * its `db` and one fixed `now`. The events that it passes to `announce` are emitted only after the commit.
 *
 * Await each lock before the reads that it guards. A read in the same statement sees the rows as they were before
 * the wait for the lock.
 */
export const transact = async (shop, work) => {
	if (shop.announce) return work(shop)
	const announcements = []
	const announce = (...event) => announcements.push(event)
	const result = await shop.db
		.transaction()
		.execute(async (db) => work({ ...shop, db, now: shop.clock.now(), announce }))
	for (const event of announcements) shop.events.emit(...event)
	return result
}
