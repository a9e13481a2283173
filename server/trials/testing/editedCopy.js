import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'

const ROOT = join(import.meta.dirname, '../../..')

const applyEdit = (folder, { name, file, find, put }) => {
	const path = join(folder, 'server', file)
	const source = readFileSync(path, 'utf8')
	if (!find.test(source)) throw new Error(`"${name}" no longer matches anything in ${file}.`)
	writeFileSync(path, source.replace(find, put))
}

/** Runs Node with `args` in a scratch copy of the server, after one edit `{ name, file, find, put }` if given. */
export const runInEditedCopy = async (edit, args) => {
	const folder = mkdtempSync(join(tmpdir(), 'shop-edited-'))
	try {
		for (const name of ['package.json', 'rules', 'server']) {
			cpSync(join(ROOT, name), join(folder, name), { recursive: true })
		}
		symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'))
		if (edit) applyEdit(folder, edit)
		const child = spawn(process.execPath, args, { cwd: folder })
		const [stdout, stderr, [status]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')])
		return { status, stdout, stderr }
	} finally {
		rmSync(folder, { recursive: true })
	}
}
