import { randomBytes } from 'node:crypto'
import { text } from 'node:stream/consumers'
import { ROLES } from '#rules'
import { migrate, readMode } from '../db/migrate.js'
import { transact } from '../db/transaction.js'
import { UsageError } from '../db/usageError.js'
import { systemClock } from '../shop.js'
import { addStaff, changeStaff } from '../staff/accounts.js'
import { logAction } from '../staff/auditLog.js'
import { hashPassword } from '../staff/passwords.js'
import { withDatabase } from './database.js'

const USAGE = 'Use: staff add NAME [--role ROLE], staff change NAME --role ROLE, or staff reset|disable NAME'

const ACTIONS = {
	add: {
		change: (tx, name, { passwordHash, role }) => addStaff(tx, name, passwordHash, role),
		setsPassword: true,
		setsRole: true,
		done: 'Added',
		refusal: 'already exists. Use "staff reset" for a new password',
	},
	change: { change: (tx, name, { role }) => changeStaff(tx, name, { role }), setsRole: true, done: 'Changed' },
	reset: {
		change: (tx, name, { passwordHash }) => changeStaff(tx, name, { passwordHash, disabledAt: null }),
		setsPassword: true,
		done: 'Reset',
	},
	disable: { change: (tx, name) => changeStaff(tx, name, { disabledAt: tx.now }), done: 'Disabled' },
}

const readPassword = async () => {
	const password = (await text(process.stdin)).replace(/\r?\n$/, '')
	if (password.length < 12 || password.length > 256) throw new UsageError('A password has 12 to 256 characters.')
	return password
}

/** `staff add|change|reset|disable NAME`. A password comes from standard input, or is made up and printed once. */
export const run = async (options, [verb, typedName = '', ...extra]) => {
	const username = typedName.toLowerCase()
	if (!Object.hasOwn(ACTIONS, verb) || extra.length > 0) throw new UsageError(USAGE)
	if (!/^[a-z0-9][a-z0-9._@-]{0,63}$/.test(username))
		throw new UsageError('A name has 1 to 64 letters, digits or . _ @ - with no accents.')
	const { change, setsPassword, setsRole, done, refusal = 'does not exist' } = ACTIONS[verb]
	const role = options.role?.toLowerCase() ?? (verb === 'add' ? 'owner' : undefined)
	if (setsRole && !ROLES.includes(role)) throw new UsageError(`--role is one of: ${ROLES.join(', ')}.`)
	if (!setsRole && role !== undefined) throw new UsageError(USAGE)
	const isGiven = options['password-stdin']
	const password = setsPassword && (isGiven ? await readPassword() : randomBytes(15).toString('base64url'))
	const passwordHash = password && (await hashPassword(password))
	await withDatabase(options, async (db) => {
		await migrate(db, (await readMode(db)) ?? 'live')
		await transact({ db, clock: systemClock }, async (tx) => {
			if (!(await change(tx, username, { passwordHash, role }))) throw new UsageError(`${username} ${refusal}.`)
			await logAction(tx, { author: '(command line)', action: `staff.${verb}`, target: username, details: { role } })
		})
	})
	const roleText = role ? ` Role: ${role}.` : ''
	console.log(`${done} ${username}.${roleText}${password && !isGiven ? ` Password, shown only now: ${password}` : ''}`)
}
