import { transformAsync } from '@babel/core'
import { defineConfig } from 'vite'

const EXTENSIONS = ['.mjs', '.js', '.jsx', '.ts', '.tsx']

// Without Babel's worklets plugin, Reanimated's animations freeze and say nothing.
const worklets = {
	name: 'worklets',
	transform: {
		filter: { id: /\.[jt]sx?$/, code: /react-native-(reanimated|worklets)|['"]worklet['"]/ },
		handler: (code, filename) =>
			transformAsync(code, {
				filename,
				babelrc: false,
				configFile: false,
				parserOpts: { plugins: ['jsx'] },
				plugins: ['react-native-worklets/plugin'],
			}),
	},
}

// A phone has all of its code installed. A browser must download the rest early, or a screen could not open offline.
const preloadScreens = {
	name: 'preload-screens',
	transformIndexHtml: (html, { bundle, chunk: entry }) =>
		Object.values(bundle)
			.filter(({ type, fileName }) => type === 'chunk' && ![entry.fileName, ...entry.imports].includes(fileName))
			.map(({ fileName }) => ({
				tag: 'link',
				attrs: { rel: 'modulepreload', fetchpriority: 'low', href: `/app/${fileName}` },
				injectTo: 'body',
			})),
}

/** The phone app's own source, built for a browser. */
export default defineConfig({
	root: import.meta.dirname,
	base: '/app/',
	plugins: [preloadScreens, worklets],
	define: { global: 'globalThis', __DEV__: 'false', 'process.env.SHOP_URL': 'location.origin' },
	resolve: {
		alias: { 'react-native': 'react-native-web' },
		extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, '.json'],
	},
	build: {
		outDir: '../dist',
		emptyOutDir: true,
		chunkSizeWarningLimit: 3000,
		rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { moduleLevelDirective: false, bundlerTimings: false } },
	},
})
