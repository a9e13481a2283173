import { MINUTE } from '#rules'
import { startOperatorMocks } from '../../operators/testing/index.js'
import { createClock, createVirtualTimer, startMockedShop } from '../testing/mockedShop.js'
import { randomFrom } from '../testing/random.js'
import { newBuyer } from './buyers.js'
import { createUnreliableAdapter } from './operators.js'

const BUYERS = 40
const PRODUCTS = 4
const FIRST_STOCK = 20

/** Gives a new world its goods and its buyers. */
export const populate = async (world) => {
	for (let number = 1; number <= PRODUCTS; number += 1) {
		const fields = { name: `Article ${number}`, cashPrice: 33_333 * number, stock: FIRST_STOCK }
		const product = await world.driver.addProduct(fields)
		world.products.push(product)
		world.facts.supplied.set(product.id, FIRST_STOCK)
	}
	while (world.buyers.length < BUYERS) world.buyers.push(await newBuyer(world))
}

/** A shop, its operators, and all that the simulated people remember. */
export const createWorld = async (seed, database) => {
	const clock = createClock()
	const numbers = new Map()
	// The harsher reading of Wave: a repeated refund call is refused like one that never worked.
	const mocks = await startOperatorMocks({ now: clock.now, repeatsRefunds: false })
	mocks.mtn.refundTime = MINUTE

	const world = {
		seed,
		step: 0,
		random: randomFrom(seed),
		/** The time on which rate limits run. */
		timer: createVirtualTimer(),
		/** Lets enough of that time pass for any pause or slowdown to end. */
		restRateLimits: () => world.timer.sleep(2 * MINUTE),
		settings: { creditWhileLate: false, creditCeiling: 1_000_000 },
		buyers: [],
		products: [],
		/** The orders that may still need something, each `{ id, buyer }`. */
		orders: [],
		delivered: [],
		/** Delivered credits whose buyers have stopped paying, oldest first. */
		unpaidCredits: [],
		payments: [],
		/** Each `{ payment, charge }` whose money was taken, and those among them whose amount was stated wrongly. */
		paid: [],
		misstated: [],
		/** Callbacks on their way, which arrive in any order. */
		lateCallbacks: [],
		/** Each operator's latest outage or lowered rate limit. */
		troubles: new Map(),
		errors: [],
		events: {},
		count: (event) => (world.events[event] = (world.events[event] ?? 0) + 1),
		/** The server's ids differ from run to run. The order in which they first appear does not. */
		numberFor: (id) => numbers.get(id) ?? numbers.set(id, numbers.size).get(id),
		/** Puts an order that had ended back among those that may need something. */
		reopen({ id, buyer }) {
			if (!world.orders.some((order) => order.id === id)) world.orders.push({ id, buyer })
		},
	}

	const createAdapter = (mock, operator) => createUnreliableAdapter(world, mock, operator)
	const onLog = (entry) => world.errors.push(entry)
	return Object.assign(world, await startMockedShop({ database, mocks, clock, createAdapter, onLog }))
}
