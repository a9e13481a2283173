import { addressChangeSchema, addressSchema } from '#rules'
import { wholeList } from '../db/paging.js'
import { describe, extend, flag, nothing, page, text } from '../http/shapes.js'
import { placeShape } from '../orders/views.js'
import { addAddress, addressesOf, changeAddress, removeAddress } from './addresses.js'

const addressShape = extend(placeShape, { id: text, userId: text, isDefault: flag })

/** A buyer's address book. */
export const addressRoutes = async (app, { shop }) => {
	app.get('/addresses', describe('The addresses, the default first', page(addressShape)), async ({ user }) =>
		wholeList(await addressesOf(shop.db, user.id)),
	)

	app.post(
		'/addresses',
		describe('Add an address', addressShape, { body: addressSchema, status: 201 }),
		({ user, body }) => addAddress(shop, user.id, body),
	)

	app.patch(
		'/addresses/:id',
		describe('Edit an address', addressShape, { body: addressChangeSchema }),
		({ user, params, body }) => changeAddress(shop, user.id, params.id, body),
	)

	app.delete('/addresses/:id', describe('Delete an address', nothing, { status: 204 }), ({ user, params }) =>
		removeAddress(shop, user.id, params.id),
	)
}
