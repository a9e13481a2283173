module.exports = (api) => ({
	presets: ['module:@react-native/babel-preset'],
	plugins: [
		// Jest cannot run import(). Paper's plugin rewrites its imports to the files used, and keeps the rest out.
		api.env('test') ? '@babel/plugin-transform-dynamic-import' : 'react-native-paper/babel',
		['transform-inline-environment-variables', { include: ['SHOP_URL'] }],
		'react-native-worklets/plugin',
	],
})
