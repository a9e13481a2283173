import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { brotliCompressSync, constants, gzipSync } from 'node:zlib'

// Writes a .br and a .gz beside each text file of a web build, which the server sends as they are. Compressing a
// script for each visitor would take megabytes of the server's memory each time.
const COMPRESSIBLE = /\.(js|css|html|svg|json|ttf)$/
// The highest quality, 11, would add many seconds to each build.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }

const [folder] = process.argv.slice(2)
for (const file of readdirSync(folder, { recursive: true }).filter((name) => COMPRESSIBLE.test(name))) {
	const path = join(folder, file)
	const bytes = readFileSync(path)
	writeFileSync(`${path}.br`, brotliCompressSync(bytes, BROTLI))
	writeFileSync(`${path}.gz`, gzipSync(bytes))
}
