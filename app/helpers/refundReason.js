/** Why a refund is made, as the buyer would put it: on a cancelled order, any surplus is due to the cancellation. */
export const refundReasonOf = (order, { reason }) =>
	reason === 'surplus' && order.status === 'cancelled' ? 'cancelled' : reason
