import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { test } from 'node:test'
import { APP, REACT_NATIVE_CLI, readText } from './project.mjs'

const reactNative = (...args) =>
	execFileSync(process.execPath, [REACT_NATIVE_CLI, ...args], { cwd: APP, encoding: 'utf8' })

const { dependencies: linked, project } = JSON.parse(reactNative('config'))

// From the lockfile, so that a library which only another library depends on is seen too: autolinking skips those.
const installed = Object.entries(JSON.parse(readText('../package-lock.json')).packages)
	.filter(([location, { link }]) => location.includes('node_modules/') && !link)
	.map(([location]) => ({ name: location.split('node_modules/').at(-1), folder: path.join(APP, '..', location) }))
	.filter(({ name, folder }) => name !== 'react-native' && existsSync(folder))

const HAS_NATIVE_CODE = {
	android: (folder) => ['build.gradle', 'build.gradle.kts'].some((file) => existsSync(`${folder}/android/${file}`)),
	ios: (folder) => readdirSync(folder).some((file) => file.endsWith('.podspec')),
}

test('the command line finds both projects', () => {
	assert.equal(project.android.mainActivity, '.MainActivity')
	assert.match(project.ios.xcodeProject.name, /^InstallmentShopping\./)
})

for (const [platform, hasNativeCode] of Object.entries(HAS_NATIVE_CODE)) {
	test(`autolinking finds every installed library with ${platform} code, once`, () => {
		const native = installed.filter(({ folder }) => hasNativeCode(folder)).map(({ name }) => name)
		const found = Object.keys(linked).filter((name) => linked[name].platforms[platform])
		assert.ok(native.includes('react-native-keychain'))
		assert.deepEqual(found.sort(), native.sort())
	})
}

test('codegen writes the bindings of every library that declares a spec, for both platforms', (t) => {
	const output = mkdtempSync(path.join(tmpdir(), 'codegen-'))
	t.after(() => rmSync(output, { recursive: true }))
	reactNative('codegen', '--path=.', '--platform=all', `--outputPath=${output}`)

	const written = readdirSync(output, { recursive: true }).map((file) => file.split(path.sep))
	const specs = Object.values(linked).flatMap(
		({ root }) => JSON.parse(readText(root, 'package.json')).codegenConfig ?? [],
	)
	assert.ok(specs.length > 0)
	for (const { name } of specs.filter((spec) => !spec.includesGeneratedCode)) {
		for (const platform of Object.keys(HAS_NATIVE_CODE)) {
			const isBinding = (parts) => parts.includes(platform) && parts.some((part) => part.startsWith(name))
			assert.ok(written.some(isBinding), `${name} on ${platform}`)
		}
	}
})
