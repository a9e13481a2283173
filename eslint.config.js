import js from '@eslint/js'
import reactNative from '@react-native/eslint-config/flat'
import importX from 'eslint-plugin-import-x'
import globals from 'globals'

const TESTS = ['**/*.test.{js,jsx}', '**/testing/**']
const PHONE_TOOLING = ['app/*.config.{js,mjs}', 'app/web/*.config.{js,mjs}', 'app/scripts/**']

/** Each layer may import those after it, and no other folder named in the list. */
const downwardOnly = (root, layers) =>
	layers.flatMap((layer, position) =>
		layers
			.slice(0, position)
			.flatMap((above) =>
				layer.map((folder) => ({ target: `${root}/${folder}`, from: above.map((name) => `${root}/${name}`) })),
			),
	)

const apart = (folders) =>
	folders.map((folder) => ({ target: folder, from: folders.filter((other) => other !== folder) }))

const SERVER_LAYERS = [
	['demo'],
	['staff', 'jobs', 'accounts'],
	['payments'],
	['orders'],
	['ledger', 'catalog', 'notifications', 'chat', 'settings'],
	['db', 'http'],
]

const IMPORT_ZONES = [
	{ target: 'rules', from: ['app', 'console', 'server'] },
	...apart(['app', 'console', 'server']),
	...downwardOnly('app', [['screens', 'auth'], ['ui'], ['theme']]),
	...downwardOnly('app', [['screens', 'auth', 'ui'], ['hooks'], ['store'], ['api'], ['device', 'helpers']]),
	...downwardOnly('server', SERVER_LAYERS),
	{ target: 'server/operators', from: 'server', except: ['./operators'] },
	{ target: ['server/!(cli).js', 'server/!(demo|trials)/**'], from: 'server/demo/**' },
	{ target: 'server/!(demo)/!(routes|*Routes).js', from: 'server/*/@(routes|*Routes).js' },
]

const missingOnHermes = 'Hermes does not have it, though Node and Chromium do.'

export default [
	{ ignores: ['**/dist/', 'app/android/', 'app/ios/', '.demo-data/'] },
	{ ...js.configs.recommended, files: ['**/*.{js,jsx,mjs}'] },
	...reactNative.map((config) => ({ ...config, basePath: 'app' })),
	{
		files: ['**/*.{js,jsx,mjs}'],
		languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
		rules: { eqeqeq: 'error', 'prefer-const': 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
	},
	...reactNative
		.filter((config) => config.plugins?.react)
		.map(({ plugins }) => ({
			files: ['console/**/*.{js,jsx}'],
			plugins,
			languageOptions: { globals: globals.browser },
			rules: {
				'react/jsx-uses-vars': 'error',
				'react-hooks/rules-of-hooks': 'error',
				'react-hooks/exhaustive-deps': 'error',
			},
		})),
	{
		files: ['app/**/*.{js,jsx}'],
		languageOptions: { parserOptions: { babelOptions: { cwd: `${import.meta.dirname}/app` } } },
		rules: { curly: 'off' },
	},
	{
		files: ['*.js', '{server,e2e,bench,scripts}/**', 'console/*.config.js', ...TESTS, ...PHONE_TOOLING],
		languageOptions: { globals: globals.node },
	},
	{
		files: ['{e2e,bench}/**', 'app/web/**', 'app/**/*.web.{js,jsx}', 'server/demo/page/**'],
		languageOptions: { globals: globals.browser },
	},
	{ files: ['app/**/*.test.{js,jsx}', 'app/testing/**'], languageOptions: { globals: globals.jest } },
	{
		files: ['{app,console,rules,server}/**/*.{js,jsx}'],
		ignores: TESTS,
		plugins: { 'import-x': importX },
		settings: { 'import-x/resolver-next': [importX.createNodeResolver({ extensions: ['.js', '.jsx'] })] },
		rules: { 'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }] },
	},
	{
		files: ['{app,rules}/**/*.{js,jsx}'],
		ignores: [...TESTS, ...PHONE_TOOLING],
		rules: {
			'no-restricted-globals': [
				'error',
				...['structuredClone', 'TextDecoder'].map((name) => ({ name, message: missingOnHermes })),
			],
			'no-restricted-properties': [
				'error',
				{ property: 'toSorted', message: missingOnHermes },
				{ object: 'Object', property: 'groupBy', message: missingOnHermes },
				{ object: 'Intl', property: 'PluralRules', message: missingOnHermes },
			],
		},
	},
	{
		files: ['rules/**'],
		ignores: TESTS,
		rules: {
			'no-restricted-imports': [
				'error',
				{ patterns: [{ regex: '^(?!\\.|joi$|@?date-fns)', message: 'Rules do no I/O, and run on a phone too.' }] },
			],
			'no-restricted-syntax': [
				'error',
				{
					selector:
						"NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
					message: 'Rules read no clock: take the moment as an argument.',
				},
			],
		},
	},
]
