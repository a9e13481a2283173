const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const defaults = getDefaultConfig(__dirname)
const shopUrl = process.env.SHOP_URL ?? ''

const isHttpsOrigin = (text) => /^https:\/\/[^\s/?#@]+\/?$/.test(text) && URL.canParse(text)

/** Gradle and Xcode both bundle through here, so no release can be built that would reach no server. */
const getTransformOptions = async (entryFiles, options, ...rest) => {
	if (!options.dev && !isHttpsOrigin(shopUrl)) {
		throw new Error(
			`A release needs SHOP_URL set to the server's https address with no path, such as https://shop.example. It is ${shopUrl ? `"${shopUrl}"` : 'not set'}.`,
		)
	}
	return defaults.transformer.getTransformOptions(entryFiles, options, ...rest)
}

module.exports = mergeConfig(defaults, {
	// The workspace's packages and rules/ lie outside the app's folder.
	watchFolders: [path.resolve(__dirname, '..')],
	// Babel writes the address into the code, which Metro's cache cannot see.
	cacheVersion: shopUrl,
	transformer: { getTransformOptions },
})
