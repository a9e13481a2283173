import { SECOND } from '@installment-shopping/rules'
import { skipToken } from '@reduxjs/toolkit/query'
import { ordersApi, usePaymentQuery } from '../api/ordersApi'
import config from '../config'
import { approvalTimeLeft } from '../helpers/pendingPayment'

/**
 * Reads a payment, again and again while it awaits approval. Its age comes from the server, so a restart or a return
 * to the app takes up where polling was. A failed poll keeps the last answer.
 */
export const usePaymentPolling = (id, now) => {
	const { currentData: payment } = ordersApi.endpoints.payment.useQueryState(id ?? skipToken)
	return usePaymentQuery(id ?? skipToken, {
		pollingInterval: payment?.status === 'pending' && approvalTimeLeft(payment, now) > 0 ? config.pollInterval : 0,
		skipPollingIfUnfocused: true,
		refetchOnMountOrArgChange: config.pollInterval / SECOND,
	})
}
