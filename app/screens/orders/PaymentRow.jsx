import { failureText, OPERATORS } from '@installment-shopping/rules'
import { useI18n } from '../../hooks/useI18n'
import StatusRow from '../../ui/StatusRow'

const TONES = { pending: 'warning', success: 'success', failed: 'danger', expired: 'muted' }

/** One payment, with its masked wallet and why it failed. */
const PaymentRow = ({ payment, style }) => {
	const { t, money, moment, language } = useI18n()
	const lines = [
		`${OPERATORS[payment.operator].name} ${payment.walletNumber}`,
		`${t(`payment.kinds.${payment.kind}`)} · ${moment(payment.createdAt)}`,
		payment.failureReason && failureText(payment.failureReason, language),
	]
	return (
		<StatusRow
			title={money(payment.amount)}
			detail={lines.filter(Boolean).join('\n')}
			badge={{ title: t(`payment.status.${payment.status}`), tone: TONES[payment.status] }}
			style={style}
		/>
	)
}

export default PaymentRow
