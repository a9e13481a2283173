import { balanceOf, catchUpAmountOf, nextPaymentOf, parseAmount } from '@installment-shopping/rules'
import { useI18n } from '../../hooks/useI18n'
import MoneyField from '../../ui/atoms/MoneyField'
import Choices from '../../ui/Choices'

// From here on, an amount in large text is wider than a third of a small screen.
const WIDE_AMOUNT = 1_000_000

/** A free amount, with the usual ones a tap away: the next installment, the arrears and the whole balance. */
const AmountPicker = ({ order, now, field }) => {
	const { t, amount } = useI18n()
	const usual = { next: nextPaymentOf(order)?.amount, arrears: catchUpAmountOf(order, now), balance: balanceOf(order) }
	// Where two are the same amount, the later name says more.
	const names = new Map(Object.entries(usual).map(([name, value]) => [value, name]))
	const options = [...names]
		.filter(([value]) => value > 0)
		.map(([value, name]) => ({ value, title: `${t(`payment.usual.${name}`)}\n${amount(value)}` }))
	return (
		<>
			<MoneyField label={t('payment.amount')} {...field} />
			<Choices
				label={t('payment.usualAmounts')}
				options={options}
				columns={usual.balance < WIDE_AMOUNT ? options.length : 2}
				value={parseAmount(field.value).value}
				onChange={(value) => field.onChangeText(String(value))}
				disabled={field.readOnly}
			/>
		</>
	)
}

export default AmountPicker
