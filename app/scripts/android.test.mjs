import assert from 'node:assert/strict'
import { existsSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { ANDROID_MAIN, APP, packageFolder, readText, readXml } from './project.mjs'

const { manifest } = readXml(ANDROID_MAIN, 'AndroidManifest.xml')
const { activity } = manifest.application
const appJson = JSON.parse(readText('app.json'))
const sources = path.join(
	ANDROID_MAIN,
	'java',
	...readText('android/app/build.gradle')
		.match(/namespace "(.+)"/)[1]
		.split('.'),
)
const resourceFiles = readdirSync(path.join(ANDROID_MAIN, 'res'), { recursive: true })
	.filter((file) => path.extname(file))
	.map((file) => path.join(ANDROID_MAIN, 'res', file))

/** The names that a file defines, such as `drawable/ic_notification` or `color/page`. */
const resourcesIn = (file) => {
	const [kind] = path.basename(path.dirname(file)).split('-')
	if (kind !== 'values') return [`${kind}/${path.parse(file).name}`]
	return Object.entries(readXml(file).resources).flatMap(([type, entries]) =>
		[entries].flat().map(({ name }) => `${type}/${name}`),
	)
}

test('every path that Gradle names exists', () => {
	const named = ['android/settings.gradle', 'android/app/build.gradle'].flatMap((script) =>
		[...readText(script).matchAll(/(?:file|includeBuild)\("([^"]+)"\)/g)].map(([, relative]) =>
			path.resolve(APP, path.dirname(script), relative.replace('%OS-BIN%', 'linux64-bin')),
		),
	)
	assert.ok(named.includes(packageFolder('react-native')))
	assert.ok(named.includes(packageFolder('@react-native/gradle-plugin')))
	for (const location of named) assert.ok(existsSync(location), location)
})

test('every class and resource that the manifest and the resources name exists', () => {
	for (const { name } of [manifest.application, activity]) {
		assert.ok(existsSync(path.join(sources, `${name.slice(1)}.kt`)), name)
	}
	const defined = resourceFiles.flatMap(resourcesIn)
	const xmlFiles = [
		path.join(ANDROID_MAIN, 'AndroidManifest.xml'),
		...resourceFiles.filter((file) => file.endsWith('.xml')),
	]
	for (const file of xmlFiles) {
		// AppCompat brings the abc_ ones.
		for (const [, name] of JSON.stringify(readXml(file)).matchAll(/"@(\w+\/(?!abc_)\w+)"/g)) {
			assert.ok(defined.includes(name), `${name} in ${file}`)
		}
	}
	assert.ok(defined.includes('drawable/ic_notification'))
})

test('the activity starts the registered component, under the displayed name', () => {
	assert.ok(readText(sources, 'MainActivity.kt').includes(`"${appJson.name}"`))
	assert.equal(readXml(ANDROID_MAIN, 'res/values/strings.xml').resources.string['#text'], appJson.displayName)
})

test('a deep link returns to the running app', () => {
	assert.equal(activity.launchMode, 'singleTask')
	assert.ok(activity['intent-filter'].some(({ data }) => data?.scheme === 'installmentshopping'))
})

test('the app asks for the network, location and notifications, and nothing more', () => {
	assert.deepEqual(
		manifest['uses-permission'].map(({ name }) => name.replace('android.permission.', '')),
		['INTERNET', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'POST_NOTIFICATIONS'],
	)
})

test('edge-to-edge, the keyboard and restored screens are set up as their libraries ask', () => {
	const { parent } = readXml(ANDROID_MAIN, 'res/values/styles.xml').resources.style
	const themes = resourcesIn(
		path.join(packageFolder('react-native-edge-to-edge'), 'android/src/main/res/values/styles.xml'),
	)
	assert.ok(themes.includes(`style/${parent}`))
	assert.match(readText('android/gradle.properties'), /^edgeToEdgeEnabled=true$/m)
	assert.equal(activity.windowSoftInputMode, 'adjustResize')

	const [, factory] = readText(sources, 'MainActivity.kt').match(/^import (com\.swmansion\..+)$/m)
	const screensSources = path.join(packageFolder('react-native-screens'), 'android/src/main/java')
	assert.ok(existsSync(`${path.join(screensSources, ...factory.split('.'))}.kt`))
})

test('Notifee ships the Maven repository that its build script adds', () => {
	const notifee = path.join(packageFolder('@notifee/react-native'), 'android')
	assert.ok(readText(notifee, 'build.gradle').includes('url "$notifeeDir/android/libs"'))
	assert.ok(existsSync(path.join(notifee, 'libs/app/notifee/core/maven-metadata.xml')))
})

test('the location library compiles against a Play services version below 21', () => {
	const setting = 'playServicesLocationVersion'
	assert.ok(readText(packageFolder('react-native-geolocation-service'), 'android/build.gradle').includes(setting))
	assert.ok(Number(readText('android/build.gradle').match(`${setting} = "(\\d+)`)[1]) < 21)
})
