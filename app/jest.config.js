const PUBLISHED_AS_MODULES = [
	'(@d11/)?react-native[^/]*',
	'@react-native[^/]*',
	'@react-navigation',
	'@notifee',
	'@shopify',
	'@reduxjs',
	'@expo',
	'immer',
	'p-limit',
	'react-redux',
	'sonner-native',
	'standard-navigation',
	'yocto-queue',
]

module.exports = {
	preset: '@react-native/jest-preset',
	resolver: 'react-native-reanimated/jest/resolver',
	transform: { '\\.jsx$': 'babel-jest' },
	transformIgnorePatterns: [`node_modules/(?!(${PUBLISHED_AS_MODULES.join('|')})/)`],
	testMatch: ['**/*.test.js'],
	setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup', './testing/device.js'],
	setupFilesAfterEnv: ['./testing/setup.js'],
	testTimeout: 300_000,
}
