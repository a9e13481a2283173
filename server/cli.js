#!/usr/bin/env node
import { parseArgs } from 'node:util'
import { UsageError } from './db/usageError.js'

const USAGE = `Usage: installment-shopping COMMAND

  demo [--port N] [--data DIR | --database-url URL] [--now ISO]
      The demo shop on 127.0.0.1, with a sample catalogue and stand-in operators.
  serve
      The live shop, configured by the environment (see docs/going-live.md).
  audit [--data DIR | --database-url URL]
      Checks the books. Exits 1 and names each order that is off.
  staff add|change|reset|disable NAME [--role owner|clerk] [--password-stdin] [--data DIR | --database-url URL]
      Manages the console's accounts. A new one is an owner's unless --role says otherwise.`

const text = { type: 'string' }
const database = { data: text, 'database-url': text }

// Loaded on demand, so that a live shop never loads the demo.
const COMMANDS = {
	demo: { module: './demo/command.js', options: { ...database, port: text, now: text } },
	serve: { module: './commands/serve.js', options: {} },
	audit: { module: './commands/audit.js', options: database },
	staff: {
		module: './commands/staff.js',
		options: { ...database, role: text, 'password-stdin': { type: 'boolean' } },
		allowPositionals: true,
	},
}

const main = async ([name, ...args]) => {
	if ([name, ...args].some((word) => word === '--help' || word === '-h')) return console.log(USAGE)
	if (!Object.hasOwn(COMMANDS, name)) throw new UsageError(USAGE)
	const { module, ...syntax } = COMMANDS[name]
	const { values, positionals } = parseArgs({ args, ...syntax })
	await (await import(module)).run(values, positionals)
}

main(process.argv.slice(2)).catch((error) => {
	// An error with a code is the system's or the database's, and its message says enough.
	console.error(error instanceof UsageError || error.code ? error.message || error.code : error.stack)
	process.exit(1)
})
