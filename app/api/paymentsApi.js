import { inboxChanged } from './notificationsApi'
import { refreshOrder } from './orderNews'
import { ordersApi } from './ordersApi'
import { KEPT, baseApi, WHOLE_LIST } from './baseApi'

const refreshWhatItChanged =
	({ orderId }) =>
	(dispatch) => {
		dispatch(inboxChanged())
		dispatch(refreshOrder(orderId))
	}

const listInItsOrder = (payment) =>
	ordersApi.util.updateQueryData('order', payment.orderId, (order) => {
		if (order.payments.some(({ id }) => id === payment.id)) return
		order.payments.unshift(payment)
		order.paymentCount += 1
	})

/** Reading payments. Starting one is `startPayment`. */
export const paymentsApi = baseApi.injectEndpoints({
	endpoints: (build) => ({
		operators: build.query({ ...KEPT, ...WHOLE_LIST, query: () => '/operators' }),
		payment: build.query({
			query: (id) => `/payments/${encodeURIComponent(id)}`,
			onQueryStarted: async (id, { dispatch, queryFulfilled }) => {
				const { data } = await queryFulfilled.catch(() => ({}))
				if (data && data.status !== 'pending') dispatch(refreshWhatItChanged(data))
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
		// A pending payment changes nothing else, so it is added to the cached order and no data is spent.
		dispatch(data?.status === 'pending' ? listInItsOrder(data) : refreshWhatItChanged(request))
		if (error) throw error
		dispatch(paymentsApi.util.upsertQueryEntries([{ endpointName: 'payment', arg: data.id, value: data }]))
		return data
	}

export const { usePaymentQuery } = paymentsApi

/** The operators that this shop takes. They rarely change, so a list from the last hour will do. */
export const useOperatorsQuery = () => paymentsApi.useOperatorsQuery(undefined, { refetchOnMountOrArgChange: 3600 })
