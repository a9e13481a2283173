import { after } from '#rules'
import { SESSION_LIFE } from '../accounts/sessions.js'

/** Deletes the codes, limit counts and sessions that have run out. */
export const purgeExpired = async ({ db, clock }) => {
	const now = clock.now()
	for (const table of ['signInCodes', 'rateWindows', 'staffSessions']) {
		await db.deleteFrom(table).where('expiresAt', '<=', now).execute()
	}
	await db.deleteFrom('sessions').where('lastUsedAt', '<=', after(now, -SESSION_LIFE)).execute()
}
