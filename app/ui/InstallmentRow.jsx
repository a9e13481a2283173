import { installmentAt, isConfirmed, shownDateOf } from '@installment-shopping/rules'
import { useI18n } from '../hooks/useI18n'
import StatusRow from './StatusRow'

const TONES = { paid: 'success', partial: 'warning', late: 'danger', due: 'accent', upcoming: 'muted' }

/** Installment `index` of an order, computed when it is drawn. Before delivery its date is an estimate. */
const InstallmentRow = ({ order, index, now, style }) => {
	const { t, money } = useI18n()
	const { amount, paidAmount, dueDate, status } = installmentAt(order, index, now)
	const date = t(dueDate ? 'orders.schedule.on' : 'orders.schedule.around', { day: shownDateOf(order, index, now) })
	const lines = [
		`${t('orders.schedule.number', { index })} · ${date}`,
		paidAmount > 0 && paidAmount < amount && t('orders.schedule.paidSoFar', { paidAmount }),
	]
	return (
		<StatusRow
			title={money(amount)}
			detail={lines.filter(Boolean).join('\n')}
			badge={isConfirmed(order) && { title: t(`orders.installment.${status}`), tone: TONES[status] }}
			style={style}
		/>
	)
}

export default InstallmentRow
