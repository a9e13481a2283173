import assert from 'node:assert/strict'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { strFromU8, unzipSync } from 'fflate'
import { ANDROID_MAIN, APP, packageFolder, readText, readXml } from './project.mjs'

const REACT_SOURCES = path.join(packageFolder('react-native'), 'ReactAndroid/src/main/java/com/facebook/react')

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

test('a link that arrives before JavaScript runs is kept for it', () => {
	assert.match(
		readText(sources, 'MainActivity.kt'),
		/fun onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)\s+super\.onNewIntent\(intent\)/,
	)
	assert.match(readText(REACT_SOURCES, 'modules/intent/IntentModule.kt'), /val intent = currentActivity\.intent/)
})

test('a restored launch does not follow its old link or alert again', () => {
	const [beforeStart] = readText(sources, 'MainActivity.kt').split('super.onCreate')
	assert.match(beforeStart, /isFromRecents = .+FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY/)
	assert.match(
		beforeStart,
		/if \(savedInstanceState != null \|\| isFromRecents\) \{\s+intent\.data = null\s+intent\.removeExtra\(/,
	)
})

test('the HTTP client pings its connections, and is set before React Native starts', () => {
	const [beforeStart] = readText(sources, 'MainApplication.kt').split('loadReactNative(this)')
	assert.match(beforeStart, /\.pingInterval\([^]+setOkHttpClientFactory/)
	const provider = readText(REACT_SOURCES, 'modules/network/OkHttpClientProvider.kt')
	for (const [, method] of beforeStart.matchAll(/OkHttpClientProvider\.(\w+)/g)) {
		assert.ok(provider.includes(`public fun ${method}(`), method)
	}
})

/** The manifests that Gradle merges into ours: each library's, and the one in Notifee's prebuilt core. */
const readLibraryManifests = () => {
	const inSource = Object.keys(JSON.parse(readText('package.json')).dependencies)
		.map((name) => path.join(packageFolder(name), 'android/src/main/AndroidManifest.xml'))
		.filter((file) => existsSync(file))
		.map((file) => readText(file))
	const libs = path.join(packageFolder('@notifee/react-native'), 'android/libs')
	const core = readdirSync(libs, { recursive: true }).find((file) => file.endsWith('.aar'))
	return [...inSource, strFromU8(unzipSync(readFileSync(path.join(libs, core)))['AndroidManifest.xml'])]
}

test('with its libraries, the app asks only for the permissions that it uses', () => {
	const own = manifest['uses-permission']
	const removed = own.filter(({ node }) => node === 'remove').map(({ name }) => name)
	const fromLibraries = [
		...readLibraryManifests()
			.join()
			.matchAll(/<uses-permission\s+android:name="(.+?)"/g),
	]
	const merged = new Set([...own.map(({ name }) => name), ...fromLibraries.map(([, name]) => name)])
	const asked = [...merged].filter((name) => !removed.includes(name)).map((name) => name.split('.').at(-1))
	assert.deepEqual(asked.sort(), [
		'ACCESS_COARSE_LOCATION',
		'ACCESS_FINE_LOCATION',
		'ACCESS_NETWORK_STATE',
		'ACCESS_WIFI_STATE',
		'BROADCAST_CLOSE_SYSTEM_DIALOGS',
		'INTERNET',
		'POST_NOTIFICATIONS',
		'RECEIVE_BOOT_COMPLETED',
		'VIBRATE',
		'WAKE_LOCK',
	])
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
