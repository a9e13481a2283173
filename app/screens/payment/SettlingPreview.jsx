import { previewSettling } from '@installment-shopping/rules'
import { useI18n } from '../../hooks/useI18n'
import Fact from '../../ui/Fact'

/** Which installments an amount will settle, and what will be left. */
const SettlingPreview = ({ order, amount }) => {
	const { t, money } = useI18n()
	const { completed, partial, balance } = previewSettling(order, amount)
	const count = completed && completed.last - completed.first + 1
	return (
		<>
			{completed ? (
				<Fact
					label={t('payment.preview.range', { ...completed, count })}
					value={t('payment.preview.settled', { count })}
					tone="success"
				/>
			) : null}
			{partial ? (
				<Fact
					label={t('payment.preview.range', { first: partial.index, count: 1 })}
					value={t('payment.preview.partial', partial)}
					tone="warning"
				/>
			) : null}
			<Fact label={t('payment.preview.balance')} value={money(balance)} />
		</>
	)
}

export default SettlingPreview
