import { canWriteOff, hasSchedule, nextStatusesOf } from '@installment-shopping/rules'
import { useI18n } from '../locales/useI18n.js'
import { ActionButton } from '../ui/ActionButton.jsx'

/** The moves that the rules allow from the order's status. Those that are final ask first. */
export const OrderActions = ({ order }) => {
	const { t, money } = useI18n()
	const { id, ref, paidTotal, balance } = order
	const ask = (name, text, amount) => ({
		title: t(`orders.${name}.title`, { ref }),
		text: t(`orders.${name}.${text}`, { amount: money(amount ?? 0) }),
		confirm: t(`orders.${name}.confirm`),
	})
	const moves = {
		preparing:
			order.status === 'confirmed'
				? { children: t('orders.prepare'), variant: 'contained' }
				: { children: t('orders.takeBack') },
		out_for_delivery: { children: t('orders.dispatch'), variant: 'contained' },
		delivered: {
			children: t('orders.deliver.action'),
			variant: 'contained',
			question: ask('deliver', hasSchedule(order) ? 'credit' : 'cash'),
		},
		cancelled: {
			children: t('orders.cancel.action'),
			color: 'error',
			question: ask('cancel', paidTotal > 0 ? 'refund' : 'nothingPaid', paidTotal),
		},
	}
	return (
		<>
			{nextStatusesOf(order).map((status) => (
				<ActionButton
					key={status}
					path={`/staff/orders/${id}/status`}
					body={{ status }}
					doneText={() => t('orders.moved', { ref, status: t(`status.${status}`) })}
					{...moves[status]}
				/>
			))}
			{canWriteOff(order) && (
				<ActionButton
					path={`/staff/orders/${id}/write-off`}
					question={ask('writeOff', 'text', balance)}
					doneText={() => t('orders.writeOff.done')}
				>
					{t('orders.writeOff.action', { amount: money(balance) })}
				</ActionButton>
			)}
		</>
	)
}
