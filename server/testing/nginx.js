import { execFile } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { freePort } from './postgresCluster.js'
import { readSample, startProgram } from './programs.js'

const makeCertificate = (folder) => {
	const key = '-newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout privkey.pem'
	const certificate = '-x509 -subj /CN=shop -addext subjectAltName=IP:127.0.0.1 -out fullchain.pem'
	return promisify(execFile)('openssl', `req ${key} ${certificate}`.split(' '), { cwd: folder })
}

/** A real nginx with the sample site, in front of one shop. A client must trust `certificate` to reach `url`. */
export const startNginx = async (shopUrl) => {
	const folder = mkdtempSync(join(tmpdir(), 'shop-nginx-'))
	await makeCertificate(folder)
	const port = await freePort()
	const site = readSample('nginx.conf', [
		['127.0.0.1:3000', new URL(shopUrl).host],
		[/listen \[::\].*/g, ''],
		['listen 80', `listen unix:${folder}/http`],
		['listen 443', `listen 127.0.0.1:${port}`],
		['/etc/letsencrypt/live/shop.example.com', folder],
	])
	const tempPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((name) => `${name}_temp_path ${name};`)
	// One process, which stays the user who started it.
	const settings = `daemon off; master_process off; pid pid; events {} http { access_log off; ${tempPaths.join(' ')}\n${site} }`
	writeFileSync(join(folder, 'nginx.conf'), settings)
	const nginx = await startProgram('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], port)
	return {
		url: `https://127.0.0.1:${port}`,
		certificate: readFileSync(join(folder, 'fullchain.pem')),
		stop: () => nginx.stop().then(() => rmSync(folder, { recursive: true })),
	}
}
