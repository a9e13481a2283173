import path from 'node:path'
import { parse } from '@bacons/xcode/json'
import plist from 'plist'
import { APP, IOS_TARGET, readText } from './project.mjs'

const { objects, rootObject } = parse(readText('ios/InstallmentShopping.xcodeproj/project.pbxproj'))
const project = objects[rootObject]

/** Every object of the Xcode project, by its id. */
export const xcodeObjects = objects

/** The app's one target. */
export const target = objects[project.targets[0]]

/** The target's build phases, in order. */
export const phases = target.buildPhases.map((id) => objects[id])

export const infoPlist = plist.parse(readText(IOS_TARGET, 'Info.plist'))

/** The target's own settings in Debug or Release. */
export const readBuildSettings = (name) =>
	objects[target.buildConfigurationList].buildConfigurations
		.map((id) => objects[id])
		.find((configuration) => configuration.name === name).buildSettings

const filesUnder = (id, folder) => {
	const { children, path: own = '', sourceTree } = objects[id]
	if (sourceTree !== '<group>') return []
	const location = path.join(folder, own)
	return children ? children.flatMap((child) => filesUnder(child, location)) : [{ id, location }]
}

/** Each file that the project names, other than the products of a build. */
export const projectFiles = filesUnder(project.mainGroup, path.join(APP, 'ios'))

/** Where the files that a phase compiles or copies lie, with one for each language of a localized file. */
export const filesOfPhase = (isa) => {
	const ids = phases
		.find((phase) => phase.isa === isa)
		.files.map((id) => objects[id].fileRef)
		.flatMap((id) => objects[id].children ?? [id])
	return projectFiles.filter(({ id }) => ids.includes(id)).map(({ location }) => location)
}
