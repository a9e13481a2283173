import { canCancel, isConfirmed } from '@installment-shopping/rules'
import { useState } from 'react'
import { toast } from 'sonner-native'
import { useCancelOrderMutation } from '../../api/ordersApi'
import { pendingPaymentOf } from '../../helpers/pendingPayment'
import { useI18n } from '../../hooks/useI18n'
import ConfirmDialog from '../../ui/ConfirmDialog'
import MoneyButton from '../../ui/MoneyButton'
import Notice from '../../ui/Notice'

const chooseRefundText = ({ paidTotal, directPayments = [] }) => {
	if (paidTotal === 0) return 'nothingPaid'
	return directPayments.some(({ reversed }) => !reversed) ? 'refundByHand' : 'refund'
}

/** Cancels an order, after a question that names the refund. If the order leaves meanwhile, it says so. */
const CancelOrder = ({ order }) => {
	const { t, failure } = useI18n()
	const [isAsking, setIsAsking] = useState(false)
	const [cancelOrder, { isLoading, error, reset }] = useCancelOrderMutation()
	const close = () => {
		setIsAsking(false)
		reset()
	}
	const cancel = async () => {
		const { data } = await cancelOrder(order.id)
		if (!data) return
		close()
		toast.success(t('orders.cancel.done'))
	}
	return (
		<>
			{canCancel(order) ? (
				<MoneyButton variant="danger" title={t('orders.cancel.action')} onPress={() => setIsAsking(true)} />
			) : null}
			<ConfirmDialog
				visible={isAsking && isConfirmed(order) && !canCancel(order)}
				title={t('orders.cancel.tooLate', { ref: order.ref })}
				text={t('orders.cancel.hasLeft')}
				dismissTitle={t('common.close')}
				onDismiss={close}
			/>
			<ConfirmDialog
				visible={isAsking && canCancel(order)}
				title={t('orders.cancel.question', { ref: order.ref })}
				text={t(`orders.cancel.${chooseRefundText(order)}`, { amount: order.paidTotal })}
				failure={error && failure(error)}
				confirm={{ title: t('orders.cancel.confirm'), loading: isLoading, onPress: cancel }}
				dismissTitle={t('orders.cancel.keep')}
				onDismiss={close}
			>
				<Notice tone="warning" text={pendingPaymentOf(order) && t('orders.cancel.pending')} />
			</ConfirmDialog>
		</>
	)
}

export default CancelOrder
