import AsyncStorage from '@react-native-async-storage/async-storage'
import { createTransform } from 'redux-persist'
import { baseApi } from '../api/baseApi'
import { keptChatOf } from './chat'

// Raise it when a kept reply changes shape: the cache of another version is dropped, and the buyer stays signed in.
const VERSION = 1

// Lists of orders carry no payments. No endpoint that does may be listed here.
const KEPT_ENDPOINTS = ['categories', 'offers', 'products', 'operators', 'orders', 'shop']

const firstPageOf = (data) =>
	data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data

// Data outlives a refresh that failed or is under way, so it is always written as a success.
const keptQueryOf = ({ error, direction, data, ...query }) => ({
	...query,
	status: 'fulfilled',
	data: firstPageOf(data),
})

const keptCacheOf = ({ queries }) => ({
	queries: Object.fromEntries(
		Object.entries(queries)
			.filter(([, { endpointName, data }]) => data && KEPT_ENDPOINTS.includes(endpointName))
			.map(([key, query]) => [key, keptQueryOf(query)]),
	),
	mutations: {},
	provided: { tags: {}, keys: {} },
})

const dropOtherCache = async (stored, version) => {
	if (!stored || stored._persist.version === version) return stored
	const { [baseApi.reducerPath]: cache, ...rest } = stored
	return rest
}

/** What stays on the device between two starts. The token does not: it is in the keychain. */
export const persistence = {
	key: 'shop',
	version: VERSION,
	storage: AsyncStorage,
	whitelist: [baseApi.reducerPath, 'alerts', 'chat', 'settings', 'signIn', 'user'],
	transforms: [
		createTransform(keptCacheOf, null, { whitelist: [baseApi.reducerPath] }),
		createTransform(keptChatOf, null, { whitelist: ['chat'] }),
	],
	migrate: dropOtherCache,
	// The default gives up on a slow disk after 5 s, and then overwrites it with an empty state.
	timeout: 0,
}
