// Writes every icon of both platforms from assets/icon.svg, whose one path is the mark, on a 72-unit square.
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import sharp from 'sharp'
import { ANDROID_MAIN, APP, IOS_TARGET, readXml } from './project.mjs'

const SOURCE = path.join(APP, 'assets/icon.svg')
const SIDE = 72
const LAUNCHER_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 }

/** The mark alone, centred in a square of `viewport` units that is drawn `dp` wide. */
const vectorDrawable = ({ dp, viewport }) => {
	const offset = (viewport - SIDE) / 2
	return `<!-- Generated from assets/icon.svg by scripts/icons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${viewport}" android:viewportHeight="${viewport}">
    <group android:translateX="${offset}" android:translateY="${offset}">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
            android:pathData="${readXml(SOURCE).svg.path.d}" />
    </group>
</vector>
`
}

const roundedMask = (size) =>
	Buffer.from(`<svg width="${size}" height="${size}"><rect width="${size}" height="${size}" rx="${size / 5}"/></svg>`)

const resource = (name) => path.join(ANDROID_MAIN, 'res', name)

// A launcher shows the middle 72 of an adaptive icon's 108 units; the status bar wants no margin.
await writeFile(resource('drawable/ic_launcher_foreground.xml'), vectorDrawable({ dp: 108, viewport: 108 }))
await writeFile(resource('drawable/ic_notification.xml'), vectorDrawable({ dp: 24, viewport: 50 }))

// Android 7 has no adaptive icons.
for (const [density, size] of Object.entries(LAUNCHER_SIZES)) {
	await sharp(SOURCE)
		.resize(size)
		.composite([{ input: roundedMask(size), blend: 'dest-in' }])
		.toFile(resource(`mipmap-${density}/ic_launcher.png`))
}

// The App Store refuses an icon with an alpha channel.
await sharp(SOURCE).removeAlpha().toFile(path.join(IOS_TARGET, 'Images.xcassets/AppIcon.appiconset/icon.png'))
