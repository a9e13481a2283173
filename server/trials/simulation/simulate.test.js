import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { openTestDatabase } from '../../testing/databases.js'
import { PLANTED_FAULTS } from './plantedFaults.js'
import { simulate } from './simulate.js'

const run = async (seed, steps) => {
	const database = await openTestDatabase()
	return simulate({ seed, steps, database }).finally(database.close)
}

test("the books match the operators' records after every kind of fault", async () => {
	const { events, refunds, holds } = await run(1, 2000)
	const kinds = {
		callback: ['lost', 'late', 'early', 'repeated', 'forged'],
		operator: [
			'hang',
			'hang_after',
			'lose_reply',
			'error',
			'error_after',
			'garble',
			'refusal',
			'outage',
			'rate limit',
			'correction',
		],
		payer: ['late', 'wrong amount', 'unknown reference', 'in time during trouble'],
		staff: ['cash', 'transfer', 'reversal', 'returned', 'undone delivery', 'changed number', 'clerk refused'],
	}
	for (const [who, names] of Object.entries(kinds)) for (const name of names) assert.ok(events[`${who}: ${name}`], name)
	assert.ok(refunds > 0 && holds > 0)
})

test('a seed replays', async () => {
	assert.deepEqual(await run(2, 300), await run(2, 300))
})

test('each planted fault still has its place in the source', () => {
	for (const { name, file, find } of PLANTED_FAULTS) {
		assert.ok(find.test(readFileSync(new URL(`../../${file}`, import.meta.url), 'utf8')), `${name}: see ${file}`)
	}
})
