import { installmentAt, isBilling, isConfirmed, shownDateOf } from '@installment-shopping/rules'
import { useI18n } from '../hooks/useI18n'
import { useShortDays } from '../hooks/useShortDays'
import StatusRow from './StatusRow'

const TONES = { paid: 'success', partial: 'warning', late: 'danger', due: 'warning' }

/** Installment `index` of an order, computed when it is drawn. Before delivery its date is an estimate. */
const InstallmentRow = ({ order, index, now, style }) => {
	const { t, money } = useI18n()
	const { shortDay } = useShortDays(now)
	const { amount, paidAmount, dueDate, status } = installmentAt(order, index, now)
	const date = dueDate ? shortDay(dueDate) : t('orders.schedule.around', { day: shownDateOf(order, index, now) })
	const lines = [
		`${t('orders.schedule.number', { index })} · ${date}`,
		paidAmount > 0 && paidAmount < amount && t('orders.schedule.paidSoFar', { paidAmount }),
	]
	// What is left of a returned or written-off order was not paid, and will not be asked for.
	const shownStatus = status === 'paid' || isBilling(order) ? status : 'dropped'
	return (
		<StatusRow
			title={money(amount)}
			detail={lines.filter(Boolean).join('\n')}
			badge={isConfirmed(order) && { title: t(`orders.installment.${shownStatus}`), tone: TONES[shownStatus] }}
			style={style}
		/>
	)
}

export default InstallmentRow
