import { buyerChangeSchema, maskWallet } from '#rules'
import { requestDeletion } from '../accounts/deletion.js'
import { updateRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asId } from '../db/values.js'
import { found, Refusal } from '../http/refusal.js'
import { routeSchema } from '../http/schemas.js'
import { notify } from '../notifications/notify.js'
import { readCredit } from '../orders/creditLimit.js'
import { logAction } from './auditLog.js'
import { buyerDetailReplySchema, lockUsers, readBuyer } from './buyers.js'
import { ownerOnly } from './roles.js'

const findAccountId = async (db, phone) => {
	const accounts = db.selectFrom('users').select('id').where('deletionRequestedAt', 'is', null)
	return (await accounts.where('phone', '=', phone).executeTakeFirst())?.id
}

// A buyer with a new SIM card has often signed up again before calling the shop. That empty account gives way.
const freeNumber = async (tx, holder) => {
	const order = await tx.db.selectFrom('orders').select('id').where('userId', '=', holder.id).executeTakeFirst()
	if (order) throw new Refusal(409, 'phone_in_use', { field: 'phone' })
	await requestDeletion(tx, holder.id)
}

const changePhone = async (tx, buyer, phone) => {
	await updateRow(tx.db, 'users', buyer.id, { phone }).catch((error) => {
		// Someone signed up with this number in the last instant.
		throw error.constraint === 'users_phone' ? new Refusal(409, 'phone_in_use', { field: 'phone' }) : error
	})
	await tx.db.deleteFrom('sessions').where('userId', '=', buyer.id).execute()
	tx.announce('signedOut', buyer.id)
	await notify(tx, [{ userId: buyer.id, kind: 'phone_changed', details: { phone } }])
	return { action: 'buyer.phone', details: { phone: maskWallet(phone) }, old: { phone: maskWallet(buyer.phone) } }
}

const changeCeiling = async (tx, buyer, creditCeiling) => {
	const { ceiling } = await readCredit(tx, await updateRow(tx.db, 'users', buyer.id, { creditCeiling }))
	await notify(tx, [{ userId: buyer.id, kind: 'ceiling_changed', details: { ceiling } }])
	return { action: 'buyer.ceiling', details: { creditCeiling }, old: { creditCeiling: buyer.creditCeiling } }
}

/** A value that is already so is left alone, so a repeat does not sign the buyer out again. */
const changeBuyer = async (tx, id, { phone, creditCeiling, reason, author }) => {
	const holderId = phone && (await findAccountId(tx.db, phone))
	const users = await lockUsers(tx.db, [id, holderId].filter(Boolean))
	const buyer = found(
		users.find((user) => user.id === id),
		'account',
	)
	if (buyer.deletionRequestedAt) throw new Refusal(409, 'account_deleted')
	const log = (entry) => logAction(tx, { ...entry, author, target: id, reason, userId: id })
	if (phone && phone !== buyer.phone) {
		const holder = users.find((user) => user.phone === phone && !user.deletionRequestedAt)
		if (holder) await freeNumber(tx, holder)
		await log(await changePhone(tx, buyer, phone))
	}
	if (creditCeiling !== undefined && creditCeiling !== buyer.creditCeiling) {
		await log(await changeCeiling(tx, buyer, creditCeiling))
	}
	return readBuyer(tx, id)
}

/** A buyer's number and credit ceiling. */
export const buyerRoutes = async (app, { shop }) => {
	app.get('/buyers/:id', routeSchema('A buyer and their credit', buyerDetailReplySchema), ({ params }) =>
		readBuyer(shop, params.id),
	)

	app.patch(
		'/buyers/:id',
		ownerOnly(routeSchema('Change a buyer’s number or ceiling', buyerDetailReplySchema, { body: buyerChangeSchema })),
		({ params, staff, body }) =>
			transact(shop, (tx) => changeBuyer(tx, asId(params.id), { ...body, author: staff.username })),
	)
}
