import { routeSchema } from '../http/schemas.js'
import { readSettings, shopReplySchema } from './settings.js'

/** Who sells, and the oldest app that may still buy. */
export const shopRoutes = async (app, { shop }) => {
	app.get('/shop', routeSchema('The seller, and the oldest app version', shopReplySchema), () => readSettings(shop.db))
}
