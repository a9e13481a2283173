import { defineConfig } from 'vite'

export default defineConfig({
	base: '/console/',
	build: { chunkSizeWarningLimit: 2000 },
})
