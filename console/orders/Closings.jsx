import { canReturn, canWriteOff, isSmallWriteOff } from '@installment-shopping/rules'
import { useIsOwner } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { FormButton, useReasonField } from '../ui/FormButton.jsx'

const WriteOff = ({ order }) => {
	const { t, money, question } = useI18n()
	const reason = useReasonField()
	const isSmall = isSmallWriteOff(order)
	const figures = { ref: order.ref, amount: money(order.balance) }
	return (
		<FormButton
			color="error"
			action={{ path: `/staff/orders/${order.id}/write-off`, doneText: () => t('orders.writeOff.done') }}
			question={{
				...question('orders.writeOff', figures),
				...(isSmall && { text: t('orders.writeOff.small', figures) }),
			}}
			fields={isSmall ? {} : { reason }}
			toBody={(values) => ({ ...values, expectedBalance: order.balance })}
		>
			{t('orders.writeOff.action', figures)}
		</FormButton>
	)
}

// Neither the refund nor the stock has a default, since a return is final.
const Return = ({ order }) => {
	const { t, money, question } = useI18n()
	const figures = { ref: order.ref, paid: money(order.paidTotal) }
	const fields = {
		refund: { label: t('orders.return.refund'), help: t('orders.return.refundHelp', figures), inputMode: 'numeric' },
		restock: {
			label: t('orders.return.goods'),
			choices: { true: t('orders.return.restock'), false: t('orders.return.noRestock') },
		},
		reason: useReasonField(),
	}
	return (
		<FormButton
			color="error"
			action={{ path: `/staff/orders/${order.id}/return`, doneText: () => t('orders.return.done') }}
			question={question('orders.return', figures)}
			fields={fields}
			toBody={(values) => ({ ...values, expectedPaid: order.paidTotal })}
		>
			{t('orders.return.action')}
		</FormButton>
	)
}

/** The two ways to close an order that will not be paid in full. A clerk may only waive a very small balance. */
export const Closings = ({ order }) => {
	const isOwner = useIsOwner()
	return (
		<>
			{isOwner && canReturn(order) && <Return order={order} />}
			{canWriteOff(order) && (isOwner || isSmallWriteOff(order)) && <WriteOff order={order} />}
		</>
	)
}
