import { KEPT, shopApi, WHOLE_LIST } from './shopApi'

/** Reading payments. Starting one is `startPayment`. */
export const paymentsApi = shopApi.injectEndpoints({
	endpoints: (build) => ({
		operators: build.query({ ...KEPT, ...WHOLE_LIST, query: () => '/operators' }),
		payment: build.query({
			query: (id) => `/payments/${encodeURIComponent(id)}`,
			onQueryStarted: async (id, { dispatch, queryFulfilled }) => {
				const { data } = await queryFulfilled.catch(() => ({}))
				if (data && data.status !== 'pending') dispatch(shopApi.util.invalidateTags(['Order', 'Notification']))
			},
		}),
	}),
})

/**
 * Starts a payment, or throws the call's error. It is not an endpoint, because RTK Query copies an endpoint's
 * argument into actions and state, and this one holds the wallet number.
 */
export const startPayment =
	(key, request) =>
	async (dispatch, getState, { send }) => {
		const { data, error } = await send({
			method: 'POST',
			url: '/payments',
			headers: { 'Idempotency-Key': key },
			data: request,
		})
		dispatch(shopApi.util.invalidateTags(['Order']))
		if (error) throw error
		dispatch(paymentsApi.util.upsertQueryEntries([{ endpointName: 'payment', arg: data.id, value: data }]))
		return data
	}

export const { useOperatorsQuery, usePaymentQuery } = paymentsApi
