import AsyncStorage from '@react-native-async-storage/async-storage'
import { createMigrate, createTransform } from 'redux-persist'
import { baseApi } from '../api/baseApi'
// RTK Query drops the stored data of an endpoint that it does not know, and screens load only when they are opened.
import '../api/catalogApi'
import '../api/ordersApi'
import '../api/paymentsApi'
import '../api/sellerApi'
import { toStoredChat } from './chat'
import { splitOrderLists, toStoredOrder } from './storedOrders'

// When a stored reply changes shape, raise the version and add a migration: buyers must keep their orders offline.
const VERSION = 2
const MIGRATIONS = { 2: splitOrderLists }

const asIs = (data) => data
const firstPage = ({ pages, pageParams }, toStoredItem = asIs) => ({
	pages: [{ ...pages[0], items: pages[0].items.map(toStoredItem) }],
	pageParams: pageParams.slice(0, 1),
})

// The endpoints that stay on the device, and what is stored of each.
const STORED_ENDPOINTS = {
	categories: asIs,
	offers: asIs,
	operators: asIs,
	shop: asIs,
	products: firstPage,
	currentOrders: (orders) => orders.map(toStoredOrder),
	pastOrders: (data) => firstPage(data, toStoredOrder),
}

// Data outlives a refresh that failed or is under way, so it is always written as a success.
const toStoredQuery = ({ error, direction, data, ...query }) => ({
	...query,
	status: 'fulfilled',
	data: STORED_ENDPOINTS[query.endpointName](data),
})

const toStoredCache = ({ queries }) => ({
	queries: Object.fromEntries(
		Object.entries(queries)
			.filter(([, { endpointName, data }]) => data && endpointName in STORED_ENDPOINTS)
			.map(([key, query]) => [key, toStoredQuery(query)]),
	),
	mutations: {},
	provided: { tags: {}, keys: {} },
})

/** What stays on the device between two starts. The token does not: it is in the keychain. */
export const persistence = {
	key: 'shop',
	version: VERSION,
	storage: AsyncStorage,
	whitelist: [baseApi.reducerPath, 'alerts', 'chat', 'purchases', 'settings', 'signIn', 'user'],
	transforms: [
		createTransform(toStoredCache, null, { whitelist: [baseApi.reducerPath] }),
		createTransform(toStoredChat, null, { whitelist: ['chat'] }),
	],
	migrate: createMigrate(MIGRATIONS),
	// The default gives up on a slow disk after 5 s, and then overwrites it with an empty state.
	timeout: 0,
}
