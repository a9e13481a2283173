import { settingsChangeSchema } from '#rules'
import { routeSchema } from '../http/schemas.js'
import { changeSettings, readSettings, settingsReplySchema } from '../settings/settings.js'
import { logged } from './auditLog.js'
import { ownerOnly } from './roles.js'

/** The shop's settings. */
export const settingsRoutes = async (app, { shop }) => {
	app.get('/settings', routeSchema('The shop’s settings', settingsReplySchema), () => readSettings(shop.db))

	app.patch(
		'/settings',
		ownerOnly(routeSchema('Change the shop’s settings', settingsReplySchema, { body: settingsChangeSchema })),
		logged(shop, 'settings.change', ({ db }, { body }) => changeSettings(db, body), { before: readSettings }),
	)
}
