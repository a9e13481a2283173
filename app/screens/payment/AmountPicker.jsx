import {
	debtOf,
	isDated,
	LIMITS,
	listPaymentChoices,
	parseAmount,
	previewSettling,
	shownDateOf,
} from '@installment-shopping/rules'
import { useI18n } from '../../hooks/useI18n'
import { useShortDays } from '../../hooks/useShortDays'
import MoneyField from '../../ui/atoms/MoneyField'
import Text from '../../ui/atoms/Text'
import Choices from '../../ui/Choices'

// From here on, an amount in large text is wider than a third of a small screen.
const WIDE_AMOUNT = 1_000_000

/** When the installments that an amount pays are due, in words. */
const useDueDates = (order, amount, now) => {
	const { t } = useI18n()
	const { dayRange } = useShortDays(now)
	if (!order.deliveredOn) return t('pay.dueAfterDelivery')
	if (!amount || !isDated(order)) return undefined
	const { completed, partial } = previewSettling(order, amount)
	const first = completed?.first ?? partial.index
	const last = partial?.index ?? completed.last
	const days = dayRange(shownDateOf(order, first, now), shownDateOf(order, last, now))
	return t(first === last ? 'pay.dueOn' : 'pay.dueBetween', { days })
}

/** A free amount, with the usual ones a tap away: what is due, a week more, and everything. */
const AmountPicker = ({ order, now, validAmount, field }) => {
	const { t, amount: formatAmount } = useI18n()
	const dueDates = useDueDates(order, validAmount, now)
	const { arrears, balance } = debtOf(order, now)
	const options = listPaymentChoices(order, now).map(({ name, amount }) => ({
		value: amount,
		title: `${t(`pay.choices.${name === 'due' && arrears > 0 ? 'catchUp' : name}`)}\n${formatAmount(amount)}`,
	}))
	return (
		<>
			<MoneyField label={t('pay.amount')} hint={dueDates} {...field} />
			{options.length > 0 ? (
				<Choices
					label={t('pay.usualAmounts')}
					options={options}
					columns={balance < WIDE_AMOUNT ? options.length : 2}
					value={parseAmount(field.value).value}
					onChange={(value) => field.onChangeText(String(value))}
					disabled={field.readOnly}
				/>
			) : null}
			{balance > LIMITS.maxPayment ? (
				<Text variant="caption" tone="muted">
					{t('pay.inParts', { max: LIMITS.maxPayment })}
				</Text>
			) : null}
		</>
	)
}

export default AmountPicker
