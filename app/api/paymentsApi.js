import { baseApi, KEPT, WHOLE_LIST } from './baseApi'
import { refreshOrder, savePendingPayment } from './ordersApi'

/** Operators and receipts. Starting a payment is `startPayment`, and following one is `usePaymentPolling`. */
export const paymentsApi = baseApi.injectEndpoints({
	endpoints: (build) => ({
		operators: build.query({ ...KEPT, ...WHOLE_LIST, query: () => '/operators' }),
		receipt: build.query({
			query: ({ id, isDirect }) => `/${isDirect ? 'direct-payments' : 'payments'}/${encodeURIComponent(id)}/receipt`,
			// Staff can reverse a direct payment.
			providesTags: (receipt) => (receipt ? [{ type: 'Order', id: receipt.orderId }] : []),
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
		dispatch(data?.status === 'pending' ? savePendingPayment(data) : refreshOrder(request.orderId))
		if (error) throw error
		return data
	}

export const { useReceiptQuery } = paymentsApi

/** The operators that this shop takes. They rarely change, so a list from the last hour will do. */
export const useOperatorsQuery = () => paymentsApi.useOperatorsQuery(undefined, { refetchOnMountOrArgChange: 3600 })
