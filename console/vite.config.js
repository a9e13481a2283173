import { defineConfig } from 'vite'

export default defineConfig({
	base: '/console/',
	build: {
		chunkSizeWarningLimit: 2000,
		// MUI marks hundreds of files "use client", which means nothing without server rendering.
		rolldownOptions: { checks: { moduleLevelDirective: false } },
	},
})
