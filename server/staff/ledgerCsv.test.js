import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { DAY, dayOf } from '#rules'
import { ENTRY_KINDS } from '../ledger/entries.js'
import { refused, startTestShop } from '../testing/testShop.js'
import fr from './messages/fr.js'

const shop = await startTestShop()
after(shop.stop)
const owner = await shop.staff()

/** Today's file, with each row's number and time left out, and ids shortened to "ID". */
const download = async (language) => {
	const today = dayOf(await shop.now())
	const response = await fetch(`${shop.url}/staff/ledger.csv?from=${today}&to=${today}`, {
		headers: { authorization: `Bearer ${owner.token}`, 'accept-language': language },
	})
	const text = Buffer.from(await response.arrayBuffer()).toString()
	const [heading, ...rows] = text.trimEnd().split('\r\n')
	return { heading, rows: rows.map((row) => row.replace(/^\d+;[\d :-]+;/, '').replace(/[\da-f-]{36}/, 'ID')) }
}

test('the ledger’s CSV suits a French spreadsheet, covers whole days, and keeps text as text', async () => {
	for (const [index, transactionId] of ['=1+1;"x"', '00123456789012345678'].entries()) {
		const report = { reference: `r${index}`, status: 'success', amount: 700, currency: 'XOF', transactionId }
		await shop.standIn.sendCallback('mtn', report)
	}
	await owner.post(`/staff/holds/${(await owner.get('/staff/holds')).items[0].id}/refund`)
	const { heading, rows } = await download('fr')
	assert.match(heading, /^\ufeffN°;Date \(UTC\);Écriture;/)
	assert.deepEqual(rows, [
		`Somme retenue;;mtn;"'=1+1;""x""";;XOF;700;0;700;0;0;0;0;0;0;`,
		`Somme retenue;;mtn;'00123456789012345678;;XOF;700;0;700;0;0;0;0;0;0;`,
		`Retenue à rembourser;;mtn;'00123456789012345678;;XOF;0;0;-700;700;0;0;0;0;0;`,
	])
	for (const range of [
		'from=2027-02-30&to=2027-03-01',
		'from=2027-03-02&to=2027-03-01',
		'from=01/02/2027&to=2027-03-01',
	]) {
		await refused(owner.call('GET', `/staff/ledger.csv?${range}`), 400, 'date_range')
	}
})

test('direct payments, reversals, returns and write-offs are in it, with their authors and the stock', async () => {
	const { order: first } = await shop.deliveredCredit()
	const { order: second } = await shop.deliveredCredit()
	await shop.skip(DAY)
	const body = { amount: 500, channel: 'cash', reference: '@A1' }
	const direct = await (await shop.clerk()).post(`/staff/orders/${first.id}/direct-payments`, body)
	await owner.post(`/staff/direct-payments/${direct.id}/reverse`, { reason: 'Erreur' })
	await owner.post(`/staff/orders/${first.id}/return`, { refund: 20_000, restock: true, reason: 'Panne' })
	await owner.post(`/staff/orders/${second.id}/write-off`, { reason: 'Parti' })
	const { heading, rows } = await download('en')
	assert.match(heading, /Written off;Shortfall;Balance ended by a return;Restocked;Recorded by$/)
	assert.deepEqual(rows.slice(-5), [
		`direct;${first.ref};cash;'@A1;ID;XOF;500;500;0;0;0;0;0;0;0;demo-clerk`,
		`direct_reversed;${first.ref};cash;'@A1;ID;XOF;-500;-500;0;0;0;0;0;0;0;demo`,
		`returned;${first.ref};;;;XOF;0;0;0;0;0;0;0;96000;1;demo`,
		`return_refund;${first.ref};;;;XOF;0;-20000;0;20000;0;0;0;0;0;demo`,
		`written_off;${second.ref};;;;XOF;0;0;0;0;0;96000;0;0;0;demo`,
	])
	const french = await download('fr')
	assert.equal(french.heading.split(';').length, heading.split(';').length)
	assert.match(french.rows.at(-5), /^Paiement direct;CMD-\w+;espèces;/)
})

test('every kind of entry has a French name', () => {
	assert.deepEqual(Object.keys(fr.kinds).sort(), ENTRY_KINDS.toSorted())
})
