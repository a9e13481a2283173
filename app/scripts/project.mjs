import { readFileSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { XMLParser } from 'fast-xml-parser'

export const APP = fileURLToPath(new URL('..', import.meta.url))
export const ANDROID_MAIN = path.join(APP, 'android/app/src/main')
export const IOS_TARGET = path.join(APP, 'ios/InstallmentShopping')

/** Where npm hoists a package, which is where Gradle looks for it. */
export const packageFolder = (name) => path.resolve(APP, '../node_modules', name)

/** React Native's command line, as Gradle and Xcode run it. */
export const REACT_NATIVE_CLI = path.join(packageFolder('react-native'), 'cli.js')

/** A text file, by a path that is absolute or relative to the app. */
export const readText = (...parts) => readFileSync(path.resolve(APP, ...parts), 'utf8')

const xmlParser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true })

/** An XML file as an object, with attributes under their bare names. Throws if it is not well formed. */
export const readXml = (...parts) => xmlParser.parse(readText(...parts), true)
