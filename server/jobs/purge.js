import { after } from '#rules'
import { SESSION_LIFE } from '../accounts/sessions.js'
import { purgeInboxes } from '../notifications/inbox.js'

/** Deletes the codes, limit counts, sessions and notices that have run out. */
export const purgeExpired = async (shop) => {
	const { db, clock } = shop
	const now = clock.now()
	for (const table of ['signInCodes', 'newNumberCodes', 'rateWindows', 'staffSessions']) {
		await db.deleteFrom(table).where('expiresAt', '<=', now).execute()
	}
	await db.deleteFrom('sessions').where('lastUsedAt', '<=', after(now, -SESSION_LIFE)).execute()
	await purgeInboxes(shop)
}
