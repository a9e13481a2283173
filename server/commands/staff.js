import { randomBytes } from 'node:crypto'
import { text } from 'node:stream/consumers'
import { migrate, modeOf } from '../db/migrate.js'
import { transact } from '../db/transaction.js'
import { UsageError } from '../db/usageError.js'
import { systemClock } from '../shop.js'
import { addStaff, changeStaff } from '../staff/accounts.js'
import { logAction } from '../staff/auditLog.js'
import { hashPassword } from '../staff/passwords.js'
import { withDatabase } from './database.js'

const ACTIONS = {
	add: { change: addStaff, done: 'Added', refusal: 'already exists. Use "staff reset" for a new password' },
	reset: {
		change: (tx, name, passwordHash) => changeStaff(tx, name, { passwordHash, disabledAt: null }),
		done: 'Reset',
		refusal: 'does not exist',
	},
	disable: {
		change: (tx, name) => changeStaff(tx, name, { disabledAt: tx.now }),
		done: 'Disabled',
		refusal: 'does not exist',
	},
}

const readPassword = async () => {
	const password = (await text(process.stdin)).replace(/\r?\n$/, '')
	if (password.length < 12 || password.length > 256) throw new UsageError('A password has 12 to 256 characters.')
	return password
}

/** `staff add|reset|disable NAME`. A password comes from standard input, or is made up and printed once. */
export const run = async (options, [verb, typedName = '', ...extra]) => {
	const username = typedName.toLowerCase()
	if (!Object.hasOwn(ACTIONS, verb) || extra.length > 0) throw new UsageError('Use: staff add|reset|disable NAME')
	if (!/^[a-z0-9][a-z0-9._@-]{0,63}$/.test(username))
		throw new UsageError('A name has 1 to 64 letters, digits or . _ @ - with no accents.')
	const isGiven = options['password-stdin']
	const password = verb !== 'disable' && (isGiven ? await readPassword() : randomBytes(15).toString('base64url'))
	const passwordHash = password && (await hashPassword(password))
	const { change, done, refusal } = ACTIONS[verb]
	await withDatabase(options, async (db) => {
		await migrate(db, (await modeOf(db)) ?? 'live')
		await transact({ db, clock: systemClock }, async (tx) => {
			if (!(await change(tx, username, passwordHash))) throw new UsageError(`${username} ${refusal}.`)
			await logAction(tx, { author: '(command line)', action: `staff.${verb}`, target: username })
		})
	})
	console.log(`${done} ${username}.${password && !isGiven ? ` Password, shown only now: ${password}` : ''}`)
}
