import assert from 'node:assert/strict'
import { existsSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import sharp from 'sharp'
import { APP, IOS_TARGET, packageFolder, readText } from './project.mjs'
import {
	readBuildSettings,
	filesOfPhase,
	infoPlist,
	phases,
	projectFiles,
	target,
	xcodeObjects,
} from './xcodeProject.mjs'

const appJson = JSON.parse(readText('app.json'))
const resources = filesOfPhase('PBXResourcesBuildPhase')
const filesIn = (folder, extension) => readdirSync(folder).filter((file) => file.endsWith(extension))

test('the project and its scheme refer only to objects that exist', () => {
	const scheme = readText('ios', `${target.name}.xcodeproj/xcshareddata/xcschemes/${target.name}.xcscheme`)
	for (const [id] of (JSON.stringify(xcodeObjects) + scheme).matchAll(/\b[0-9A-F]{24}\b/g)) {
		assert.ok(xcodeObjects[id], id)
	}
})

test('every file that the project names exists, or is one that CocoaPods generates for its target', () => {
	const generated = path.join(APP, 'ios/Pods/Target Support Files', `Pods-${target.name}`)
	for (const { location } of projectFiles) assert.ok(location.startsWith(generated) || existsSync(location), location)
	for (const name of ['Debug', 'Release'])
		assert.ok(existsSync(path.join(APP, 'ios', readBuildSettings(name).INFOPLIST_FILE)))
	assert.ok(readText('ios/Podfile').includes(`target '${target.name}' do`))
})

test('every React Native script that the Podfile and the build phases run exists', () => {
	const text = [readText('ios/Podfile'), ...phases.map((phase) => phase.shellScript)].join('\n')
	const scripts = [...text.matchAll(/(?:REACT_NATIVE_PATH|react-native)\/(scripts\/[\w/.-]+)/g)]
	assert.ok(scripts.length > 0)
	for (const [, script] of scripts) assert.ok(existsSync(path.join(packageFolder('react-native'), script)), script)
})

test('every Swift file is compiled, and the scene starts the registered component', () => {
	const compiled = filesOfPhase('PBXSourcesBuildPhase').map((file) => path.basename(file))
	assert.deepEqual(compiled.sort(), filesIn(IOS_TARGET, '.swift').sort())

	const [scene] = infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication
	const delegate = readText(IOS_TARGET, `${scene.UISceneDelegateClassName.split('.').at(-1)}.swift`)
	assert.ok(delegate.includes(`withModuleName: "${appJson.name}"`))
	assert.equal(infoPlist.CFBundleDisplayName, appJson.displayName)
})

test('the id and the deep link scheme are the same as on Android', () => {
	const [scheme] = infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes
	assert.ok(readText('android/app/src/main/AndroidManifest.xml').includes(`android:scheme="${scheme}"`))
	for (const name of ['Debug', 'Release']) {
		const id = readBuildSettings(name).PRODUCT_BUNDLE_IDENTIFIER
		assert.ok(readText('android/app/build.gradle').includes(`applicationId "${id}"`), name)
	}
})

test('every font is copied into the app and declared', () => {
	const ownFonts = filesIn(path.join(APP, 'assets/fonts'), '.ttf')
	// Their pod copies these.
	const iconFonts = filesIn(path.join(packageFolder('@react-native-vector-icons/fontawesome6'), 'fonts'), '.ttf')
	for (const font of ownFonts) assert.ok(resources.includes(path.join(APP, 'assets/fonts', font)), font)
	assert.deepEqual(infoPlist.UIAppFonts.toSorted(), [...ownFonts, ...iconFonts].sort())
})

test('French and English are declared, and each has every permission text', () => {
	const permissions = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))
	assert.ok(permissions.includes('NSLocationWhenInUseUsageDescription'))
	assert.deepEqual(infoPlist.CFBundleLocalizations, ['fr', 'en'])
	for (const language of infoPlist.CFBundleLocalizations) {
		const strings = path.join(IOS_TARGET, `${language}.lproj/InfoPlist.strings`)
		assert.ok(resources.includes(strings), strings)
		for (const key of permissions) assert.match(readText(strings), new RegExp(`^"${key}" = "[^"]+";$`, 'm'))
	}
})

test('the icon is one that the App Store accepts, and the launch colour exists', async () => {
	const catalog = path.join(IOS_TARGET, 'Images.xcassets')
	const [{ filename }] = JSON.parse(readText(catalog, 'AppIcon.appiconset/Contents.json')).images
	const { width, height, hasAlpha } = await sharp(path.join(catalog, 'AppIcon.appiconset', filename)).metadata()
	assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false })
	assert.ok(existsSync(path.join(catalog, `${infoPlist.UILaunchScreen.UIColorName}.colorset/Contents.json`)))
})

test('every pod target is raised to the oldest iOS that React Native supports, resource bundles included', () => {
	const [, afterReactNative] = readText('ios/Podfile').split('react_native_post_install(')
	assert.match(
		afterReactNative,
		/installer\.pods_project\.targets[^]+\['IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/,
	)
	assert.match(
		readText(packageFolder('react-native'), 'scripts/react_native_pods.rb'),
		/^def min_ios_version_supported$/m,
	)
})
