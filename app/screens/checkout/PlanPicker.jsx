import { countsOf } from '@installment-shopping/rules'
import { useI18n } from '../../hooks/useI18n'
import Choices from '../../ui/Choices'
import { choosePlan, listFrequencies } from './purchase'

/** The frequencies and durations that a product allows. */
const PlanPicker = ({ product, frequency, count, onChange }) => {
	const { t } = useI18n()
	const frequencies = listFrequencies(product)
	const counts = countsOf(product, frequency)
	return (
		<>
			<Choices
				label={t('checkout.frequency')}
				options={frequencies.map((value) => ({ value, title: t(`checkout.frequencies.${value}`) }))}
				value={frequency}
				onChange={(value) => value !== frequency && onChange(choosePlan(product, { frequency: value }))}
			/>
			<Choices
				label={t('checkout.duration')}
				columns={counts.length === 4 ? 2 : 3}
				options={counts.map((value) => ({ value, title: t(`checkout.durations.${frequency}`, { count: value }) }))}
				value={count}
				onChange={(value) => onChange({ frequency, count: value })}
			/>
		</>
	)
}

export default PlanPicker
