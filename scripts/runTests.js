import { spawnSync } from 'node:child_process'
import { readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'

// Node 20's test runner takes folders but no patterns, and later ones take patterns but no folders. All take files.
const listTests = (path) => {
	if (!statSync(path).isDirectory()) return [path]
	const files = readdirSync(path, { recursive: true }).filter((file) => file.endsWith('.test.js'))
	if (files.length === 0) throw new Error(`There is no test in ${path}.`)
	return files.map((file) => join(path, file))
}

const args = process.argv.slice(2).flatMap((arg) => (arg.startsWith('--') ? arg : listTests(arg)))
process.exitCode = spawnSync(process.execPath, ['--test', ...args], { stdio: 'inherit' }).status ?? 1
