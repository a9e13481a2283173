import { startDemo } from '../../server/testing/cliProcess.js'
import { driveShop } from '../../server/testing/driver.js'
import config from '../config'
import { openNetwork } from './network'
import { wipeDevice } from './phone'

/**
 * Gives a test file a real demo server of its own, and each test a new install of the app that talks to it. The
 * result holds the server's driver and the `network` between the two, from the first test on.
 */
export const withShop = (...args) => {
	const shop = {}
	let demo

	beforeAll(async () => {
		demo = await startDemo({ cli: require.resolve('../../server/cli.js'), args })
		Object.assign(shop, driveShop(demo.url))
	})

	beforeEach(async () => {
		shop.network = await openNetwork(demo.url)
		Object.assign(config, { shopUrl: shop.network.url, pollInterval: 300, reconnectInterval: 300, toastsDelay: 0 })
	})

	afterEach(async () => {
		await wipeDevice()
		shop.network.close()
	})

	afterAll(() => demo.stop())

	return shop
}
