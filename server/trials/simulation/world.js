import { MINUTE } from '#rules'
import { startOperatorMocks } from '../../operators/testing/index.js'
import { createClock, startMockedShop } from '../testing/mockedShop.js'
import { randomFrom } from '../testing/random.js'
import { newBuyer } from './buyers.js'
import { unreliableAdapter } from './faults.js'

const [BUYERS, PRODUCTS, FIRST_STOCK] = [40, 4, 20]

/** A shop, its operators, and all that the simulated people remember. `populate` brings the people and the goods. */
export const createWorld = async (seed, database) => {
	const [clock, numbers] = [createClock(), new Map()]
	// The harsher reading of Wave: a repeated refund call is refused like one that never worked.
	const mocks = await startOperatorMocks({ now: clock.now, repeatsRefunds: false })
	mocks.mtn.refundTime = MINUTE

	const world = {
		seed,
		step: 0,
		random: randomFrom(seed),
		buyers: [],
		products: [],
		supplied: new Map(),
		orders: [],
		payments: [],
		/** Payments whose money is taken, until the shop is seen to have booked it. */
		unbooked: [],
		waitingItsTurn: new Set(),
		/** Callbacks on their way, which arrive in any order. */
		post: [],
		errors: [],
		events: {},
		count: (event) => (world.events[event] = (world.events[event] ?? 0) + 1),
		/** The server's ids differ from run to run. The order in which they first appear does not. */
		numberOf: (id) => numbers.get(id) ?? numbers.set(id, numbers.size).get(id),

		async populate() {
			for (let number = 1; number <= PRODUCTS; number += 1) {
				const fields = { name: `Article ${number}`, cashPrice: 33_333 * number, stock: FIRST_STOCK }
				const product = await world.driver.addProduct(fields)
				world.products.push(product)
				world.supplied.set(product.id, FIRST_STOCK)
			}
			while (world.buyers.length < BUYERS) world.buyers.push(await newBuyer(world))
		},
	}

	const adapterOf = (operator) => unreliableAdapter(world, mocks, operator)
	const onLog = (line) => world.errors.push(line)
	return Object.assign(world, await startMockedShop({ database, mocks, clock, adapterOf, onLog }))
}
