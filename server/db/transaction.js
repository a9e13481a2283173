import { Database } from './kysely.js'

/** Runs work on one connection, between `begin` and `commit`. `begin` travels with the first prepared queries. */
const inTransaction = async ({ pool }, work) => {
	const client = await pool.connect()
	let isOpen = true
	// When one branch of the work throws, another must not go on with a connection that is no longer ours.
	const query = (text, values) =>
		isOpen ? client.query(text, values) : Promise.reject(new Error('The transaction has ended'))
	const end = (statement) => {
		isOpen = false
		return client.query(statement)
	}
	const begun = query('begin')
	const db = new Database({ query, connect: () => begun.then(() => ({ query, release: () => {} })) })
	try {
		const [, result] = await Promise.all([begun, work(db)])
		if ((await end('commit')).command === 'ROLLBACK') throw new Error('A failed statement undid the transaction')
		return result
	} catch (error) {
		// A rollback fails only on a lost connection, and the first error says more.
		if (isOpen) await end('rollback').catch(() => {})
		throw error
	} finally {
		client.release()
	}
}

/**
 * Runs work in one transaction, or in the caller's if it has one. The work gets the shop with the transaction as
 * its `db` and one fixed `now`. What it announces is sent only after the commit.
 */
export const transact = async (shop, work) => {
	if (shop.announce) return work(shop)
	const announcements = []
	const announce = (...event) => announcements.push(event)
	const result = await inTransaction(shop.db, async (db) => work({ ...shop, db, now: shop.clock.now(), announce }))
	for (const event of announcements) shop.events.emit(...event)
	return result
}
