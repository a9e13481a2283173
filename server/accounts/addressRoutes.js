import { addressChangeSchema, addressSchema } from '#rules'
import { wholeList } from '../db/paging.js'
import { routeSchema, extend, boolean, idempotentHeaders, nothing, page, text } from '../http/schemas.js'
import { placeReplySchema } from '../orders/views.js'
import { addAddress, listAddresses, changeAddress, removeAddress } from './addresses.js'

const addressReplySchema = extend(placeReplySchema, { id: text, userId: text, isDefault: boolean })

/** A buyer's address book. */
export const addressRoutes = async (app, { shop }) => {
	app.get('/addresses', routeSchema('The addresses, the default first', page(addressReplySchema)), async ({ user }) =>
		wholeList(await listAddresses(shop.db, user.id)),
	)

	app.post(
		'/addresses',
		routeSchema('Add an address', addressReplySchema, { body: addressSchema, headers: idempotentHeaders, status: 201 }),
		({ user, body, headers }) => addAddress(shop, user.id, body, headers['idempotency-key']),
	)

	app.patch(
		'/addresses/:id',
		routeSchema('Edit an address', addressReplySchema, { body: addressChangeSchema }),
		({ user, params, body }) => changeAddress(shop, user.id, params.id, body),
	)

	app.delete('/addresses/:id', routeSchema('Delete an address', nothing, { status: 204 }), ({ user, params }) =>
		removeAddress(shop, user.id, params.id),
	)
}
