import { openApp, restartApp, see, tap, untilGone } from '../../testing/phone'
import { withShop } from '../../testing/shop'

const shop = withShop()

const editProduct = async ({ id }, changes) => (await shop.staff()).patch(`/staff/products/${id}`, changes)

test('a product found to be repriced or hidden brings Home up to date', async () => {
	const [repriced, hidden, hiddenLater] = (await shop.get('/products')).items
	await openApp({ session: await shop.signIn() })
	await see(hidden.name)
	await editProduct(repriced, { cashPrice: 77_700 })
	await editProduct(hidden, { active: false })
	await tap(new RegExp(repriced.name))
	await tap('Back')
	await see(/^77,700\sFCFA$/)
	await untilGone(hidden.name)

	await editProduct(hiddenLater, { active: false })
	await tap(new RegExp(hiddenLater.name))
	await tap('Back')
	await untilGone(hiddenLater.name)
	expect(shop.network.callsTo(`GET /products/${hiddenLater.id}`)).toHaveLength(1)
})

test('offline, a category that was never opened shows its cached products', async () => {
	const { items } = await shop.get('/products')
	const other = items.find(({ categoryId }) => categoryId !== items[0].categoryId)
	const category = (await shop.get('/categories')).items.find(({ id }) => id === other.categoryId)
	await openApp({ session: await shop.signIn() })
	await see(items[0].name)
	await see(category.name)
	shop.network.cut()
	await restartApp()
	await tap(category.name, 'radio')
	await untilGone(items[0].name)
	expect(await see(other.name)).toBeOnTheScreen()
})
