import assert from 'node:assert/strict'
import { execFileSync, spawnSync } from 'node:child_process'
import path from 'node:path'
import { test } from 'node:test'
import { ANDROID_MAIN, APP, IOS_TARGET, packageFolder, readText, readXml } from './project.mjs'
import { readBuildSettings, infoPlist, phases } from './xcodeProject.mjs'

const { application } = readXml(ANDROID_MAIN, 'AndroidManifest.xml').manifest
const gradle = readText('android/app/build.gradle')

/** Starts a bundle as Metro does, in a process of its own since the configuration reads the environment once. */
const startBundle = ({ shopUrl, dev = false }) => {
	const script = `
		const { cacheVersion, transformer } = require('./metro.config.js')
		transformer.getTransformOptions([], { dev: ${dev} }).then(() => console.log(cacheVersion))`
	const env = { ...process.env, SHOP_URL: shopUrl }
	return spawnSync(process.execPath, ['--eval', script], { cwd: APP, env, encoding: 'utf8' })
}

for (const shopUrl of [
	undefined,
	'http://shop.example',
	'shop.example',
	'https://shop.example/app',
	'https://shop.example ',
]) {
	test(`a release is refused when SHOP_URL is ${JSON.stringify(shopUrl)}`, () => {
		const { status, stderr } = startBundle({ shopUrl })
		assert.equal(status, 1)
		assert.match(stderr, /Error: A release needs SHOP_URL/)
	})
}

test('a debug bundle needs no SHOP_URL', () => {
	assert.equal(startBundle({ dev: true }).status, 0)
})

test("a release takes an https address, on which Metro's and Gradle's caches depend", () => {
	assert.equal(startBundle({ shopUrl: 'https://shop.example:8443' }).stdout.trim(), 'https://shop.example:8443')
	assert.match(gradle, /inputs\.property\(.+"SHOP_URL"/)
})

test('an Android release refuses plain HTTP', () => {
	const plugin = path.join(packageFolder('@react-native/gradle-plugin'), 'react-native-gradle-plugin/src/main/kotlin')
	assert.match(
		readText(plugin, 'com/facebook/react/utils/AgpConfiguratorUtils.kt'),
		/getByName\("release"\)\.apply \{\s+manifestPlaceholders\["usesCleartextTraffic"\] = "false"/,
	)
	assert.equal(application.usesCleartextTraffic, '${usesCleartextTraffic}')
	assert.equal(application.networkSecurityConfig, undefined)
	assert.doesNotMatch(gradle, /usesCleartextTraffic/)
})

test('an iOS release refuses plain HTTP, which only a debug build is given', () => {
	assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false })

	const { shellScript } = phases.find((phase) => phase.shellScript?.includes('NSAppTransportSecurity'))
	const editsIn = (configuration) =>
		execFileSync('/bin/sh', ['-c', `plutil() { echo "$@"; }\n${shellScript}`], {
			env: { CONFIGURATION: configuration },
			encoding: 'utf8',
		})
	assert.match(editsIn('Debug'), /NSAllowsLocalNetworking -bool YES/)
	assert.equal(editsIn('Release'), '')
})

test("the app's data stays out of backups and transfers", () => {
	assert.equal(application.allowBackup, 'false')
	const rules = readXml(ANDROID_MAIN, 'res', `${application.dataExtractionRules.slice(1)}.xml`)['data-extraction-rules']
	for (const way of ['cloud-backup', 'device-transfer']) {
		const excluded = rules[way].exclude.map(({ domain }) => domain)
		assert.deepEqual(excluded, ['root', 'file', 'database', 'sharedpref', 'external'])
	}

	const appDelegate = readText(IOS_TARGET, 'AppDelegate.swift')
	assert.match(appDelegate, /^\s+excludeDataFromBackups\(\)$/m)
	assert.match(appDelegate, /isExcludedFromBackup = true/)
})

test('a release is signed with the upload key or not at all, and Git ignores key stores', () => {
	assert.deepEqual(gradle.match(/signingConfig\b.*/g), ['signingConfig = signingConfigs.findByName("upload")'])
	assert.match(readText('android/.gitignore'), /^\*\.jks\n\*\.keystore$/m)
})

test('an iOS release asks for a source map, as the measured bundles do', () => {
	assert.match(readBuildSettings('Release').SOURCEMAP_FILE, /\.map$/)
})

test('Android and iOS carry the version in package.json, which the app compares with the shop’s minimum', () => {
	const { version } = JSON.parse(readText('package.json'))
	assert.match(version, /^\d{1,3}\.\d{1,3}\.\d{1,3}$/)
	assert.match(gradle, /def appVersion = .+file\("\.\.\/\.\.\/package\.json"\)\)\.version$/m)
	assert.match(gradle, /versionName = appVersion$/m)
	for (const name of ['Debug', 'Release']) assert.equal(readBuildSettings(name).MARKETING_VERSION, version)
})
