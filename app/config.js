import { version } from './package.json'

/** The app's settings. `SHOP_URL` is read when the bundle is made; the web build uses its own origin. */
const config = {
	version,
	shopUrl: (process.env.SHOP_URL || (__DEV__ ? 'http://localhost:3000' : '')).replace(/\/+$/, ''),
	requestTimeout: 15_000,
	pollInterval: 5000,
	reconnectInterval: 3000,
	// Toasts bring the animation and gesture libraries, so they load this long after the start.
	toastsDelay: 1500,
	// A list of pushes to play in place of the server's: see docs/notifications.md.
	pushScript: null,
}

if (!config.shopUrl) throw new Error('This release was bundled without SHOP_URL, the address of the shop’s server.')

export default config
