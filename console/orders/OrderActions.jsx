import { canCancel, canUndoDelivery, DELIVERY_STEPS, hasSchedule, isConfirmed } from '@installment-shopping/rules'
import { useIsOwner } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { ActionButton } from '../ui/ActionButton.jsx'
import { FormButton, useReasonField } from '../ui/FormButton.jsx'

/** The props that move an order. `from` makes the shop refuse if the order is no longer as this page shows it. */
const useMove = (order) => {
	const { t } = useI18n()
	return (status, more) => ({
		path: `/staff/orders/${order.id}/status`,
		body: { status, from: order.status, ...more },
		doneText: () => t('orders.moved', { ref: order.ref, status: t(`status.${status}`) }),
	})
}

/** The steps of a delivery. Each keeps its place, so the second half of a double click never lands on the next one. */
export const DeliverySteps = ({ order }) => {
	const { t, question } = useI18n()
	const move = useMove(order)
	if (!isConfirmed(order) || order.status === 'delivered') return null
	const next = DELIVERY_STEPS[DELIVERY_STEPS.indexOf(order.status) + 1]
	const step = (status) => ({ ...move(status), variant: 'contained', disabled: status !== next })
	const deliveryText = t(hasSchedule(order) ? 'orders.deliver.credit' : 'orders.deliver.text')
	return (
		<>
			<ActionButton {...step('preparing')}>{t('orders.prepare')}</ActionButton>
			<ActionButton {...step('out_for_delivery')}>{t('orders.dispatch')}</ActionButton>
			<ActionButton {...step('delivered')} question={{ ...question('orders.deliver', order), text: deliveryText }}>
				{t('orders.deliver.action')}
			</ActionButton>
		</>
	)
}

const Cancel = ({ order }) => {
	const { t, money, question } = useI18n()
	const move = useMove(order)
	const { ref, paidTotal, directPayments } = order
	const texts = [
		t(paidTotal > 0 ? 'orders.cancel.text' : 'orders.cancel.nothingPaid', { amount: money(paidTotal) }),
		...(directPayments.some(({ reversed }) => !reversed) ? [t('orders.cancel.direct')] : []),
	]
	return (
		<ActionButton
			{...move('cancelled', { expectedPaid: paidTotal })}
			question={{ ...question('orders.cancel', { ref }), text: texts.join(' ') }}
			color="error"
		>
			{t('orders.cancel.action')}
		</ActionButton>
	)
}

const UndoDelivery = ({ order }) => {
	const { t, question } = useI18n()
	const { body, ...action } = useMove(order)('out_for_delivery')
	return (
		<FormButton
			action={action}
			question={question('orders.undoDelivery', order)}
			fields={{ reason: useReasonField() }}
			toBody={(values) => ({ ...body, ...values })}
		>
			{t('orders.undoDelivery.action')}
		</FormButton>
	)
}

/** The ways back: cancelling, a failed delivery, and a delivery that was marked by mistake. Each asks first. */
export const BackwardMoves = ({ order }) => {
	const { t, question } = useI18n()
	const move = useMove(order)
	const isOwner = useIsOwner()
	return (
		<>
			{canCancel(order) && <Cancel order={order} />}
			{order.status === 'out_for_delivery' && (
				<ActionButton {...move('preparing')} question={question('orders.takeBack', order)}>
					{t('orders.takeBack.action')}
				</ActionButton>
			)}
			{isOwner && canUndoDelivery(order) && <UndoDelivery order={order} />}
		</>
	)
}
