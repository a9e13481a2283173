import { startDemo } from '../../server/testing/cliProcess.js'
import { driveShop } from '../../server/testing/driver.js'
import { launchBrowser } from './browser.js'

/** A demo and a browser for one file's tests. `args` go to the demo. */
export const startBuyerSuite = async (args) => {
	const [demo, browser] = await Promise.all([startDemo({ args }), launchBrowser()])
	return { shop: driveShop(demo.url), browser, stop: () => Promise.all([browser.close(), demo.stop()]) }
}
