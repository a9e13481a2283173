// Makes each platform's release bundle as Gradle and Xcode do, and holds its Hermes bytecode to a budget.
import { execFileSync } from 'node:child_process'
import { mkdirSync, statSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { APP, packageFolder, REACT_NATIVE_CLI } from './project.mjs'

const MAX_BYTECODE = 6_000_000
const PLATFORMS = ['android', 'ios']
const COMPILERS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }
const HERMESC = path.join(packageFolder('hermes-compiler'), 'hermesc', COMPILERS[process.platform])

// These bundles are only measured, so a reserved name can stand for the server.
const env = { ...process.env, SHOP_URL: process.env.SHOP_URL ?? 'https://shop.example' }
const run = (command, args) => execFileSync(command, args, { cwd: APP, env, stdio: ['ignore', 'ignore', 'inherit'] })

const bytecodeSize = (platform) => {
	const folder = path.join(APP, platform, 'build/measured')
	const source = path.join(folder, 'index.bundle')
	const bytecode = path.join(folder, 'index.hbc')
	mkdirSync(folder, { recursive: true })
	run(process.execPath, [
		REACT_NATIVE_CLI,
		'bundle',
		`--platform=${platform}`,
		'--entry-file=index.js',
		'--dev=false',
		'--minify=false',
		'--max-workers=2',
		`--bundle-output=${source}`,
		`--sourcemap-output=${source}.map`,
		`--assets-dest=${folder}`,
	])
	// The source map takes the debug tables out of the bytecode. Both release builds ask for one.
	run(HERMESC, ['-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecode, source])
	return statSync(bytecode).size
}

const bytes = (count) => `${count.toLocaleString('en')} bytes`
const { positionals } = parseArgs({ allowPositionals: true })

for (const platform of positionals.length > 0 ? positionals : PLATFORMS) {
	const size = bytecodeSize(platform)
	console.log(`${platform}: ${bytes(size)} of Hermes bytecode`)
	if (size > MAX_BYTECODE) {
		console.error(`${platform} is ${bytes(size - MAX_BYTECODE)} over the budget of ${bytes(MAX_BYTECODE)}.`)
		process.exitCode = 1
	}
}
