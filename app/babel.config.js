module.exports = (api) => ({
	presets: ['module:@react-native/babel-preset'],
	plugins: [
		// Rewrites imports of Paper to the files used, which keeps the rest out of the bundle.
		...(api.env('test') ? [] : ['react-native-paper/babel']),
		['transform-inline-environment-variables', { include: ['SHOP_URL'] }],
		'react-native-worklets/plugin',
	],
})
