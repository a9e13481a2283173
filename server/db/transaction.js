/**
 * Runs work in one transaction, or in the caller's if it has one. The work gets the shop with the transaction as
 * its `db` and one fixed `now`. What it announces is sent only after the commit.
 */
export const transact = async (shop, work) => {
	if (shop.announce) return work(shop)
	const announcements = []
	const announce = (...event) => announcements.push(event)
	const result = await shop.db.transaction().execute((db) => work({ ...shop, db, now: shop.clock.now(), announce }))
	for (const event of announcements) shop.events.emit(...event)
	return result
}
