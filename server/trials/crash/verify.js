import assert from 'node:assert/strict'
import { setTimeout } from 'node:timers/promises'
import { MINUTE, SECOND } from '#rules'
import { spawnCli } from '../../testing/cliProcess.js'
import { windDown } from '../testing/backOffice.js'
import { compareBooks } from '../testing/compareBooks.js'
import { startMockedShop } from '../testing/mockedShop.js'

const LONGEST_RECOVERY = 10 * MINUTE

const readIds = async (db, table, status) => {
	const query = db.selectFrom(table).select('id')
	return new Set((await (status ? query.where('status', '=', status) : query).execute()).map(({ id }) => id))
}

const missingFrom = (stored, ids) => ids.filter((id) => !stored.has(id))

/** Every call was repeated under its key until it was answered, so the rows must be exactly those acknowledged. */
export const checkAcknowledged = async ({ db, acknowledged }) => {
	for (const table of ['orders', 'payments']) {
		const stored = await readIds(db, table)
		assert.deepEqual(missingFrom(stored, acknowledged[table]), [], `Acknowledged ${table} were lost`)
		assert.equal(stored.size, acknowledged[table].length, `Some ${table} were doubled`)
	}
	assert.deepEqual(
		missingFrom(await readIds(db, 'payments', 'success'), acknowledged.successes),
		[],
		'Successes were lost',
	)
	const cancelled = await readIds(db, 'orders', 'cancelled')
	assert.deepEqual(missingFrom(cancelled, acknowledged.cancellations), [], 'Cancellations were lost')
}

/** Waits for the live processes' own timers to find the money whose callback never came. */
export const awaitReconciliation = async ({ db, mocks }) => {
	const paid = mocks.all.flatMap(({ transactions }) => [...transactions.values()].map(({ reference }) => reference))
	const deadline = Date.now() + LONGEST_RECOVERY
	while (missingFrom(await readIds(db, 'payments', 'success'), paid).length > 0) {
		assert.ok(Date.now() < deadline, 'The live processes never found some of the money taken')
		await setTimeout(SECOND)
	}
}

/** Runs the `audit` command, and gives its last line. */
export const runAudit = async (databaseUrl) => {
	const { code, output } = await spawnCli(['audit', '--database-url', databaseUrl]).finished
	assert.equal(code, 0, output)
	return output.trim().split('\n').at(-1)
}

/** Expiries take minutes and doubtful refunds days, so the end is played in this process on a clock that jumps. */
export const settleAndCompare = async ({ db, mocks, facts }, clock) => {
	const trial = { ...(await startMockedShop({ database: { db }, mocks, clock })), facts }
	try {
		await windDown(trial)
		const { differences, summary } = await compareBooks(trial)
		assert.deepEqual(differences, [])
		return summary
	} finally {
		await trial.stop()
	}
}
