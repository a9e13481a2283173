import { countsOf, creditTermsOf, FREQUENCIES, quoteCredit, computeYearlyRate } from '@installment-shopping/rules'
import { Alert, Card } from '@mui/material'
import { useWatch } from 'react-hook-form'
import { readForm } from '../forms/fields.js'
import { useI18n } from '../locales/useI18n.js'
import { Hint } from '../ui/Text.jsx'
import { RecordTable } from '../ui/RecordTable.jsx'
import { PRODUCT_FORM } from './forms.js'

const TERMS = ['cashPrice', 'creditMarkupPct', 'minDownPct', 'allowedDailyDays', 'allowedMonthlyMonths']
// A plan of a few days compounds to more digits than a cell holds.
const HIGHEST_SHOWN = 1_000_000

/** Whether none of a form's problems is about the price or the credit terms. */
export const hasValidTerms = (problems) => !problems.some(({ field }) => TERMS.includes(field))

const quotePlans = (product, downPayment) =>
	FREQUENCIES.flatMap((frequency) =>
		countsOf(product, frequency).map((count) => {
			const quote = quoteCredit(product, { qty: 1, frequency, count, downPayment })
			return { id: `${frequency}${count}`, ...quote, rate: computeYearlyRate(quote) }
		}),
	)

/** What each plan costs a buyer by the year at the minimum down payment, as the terms are typed. */
export const PlanRates = () => {
	const { t, money, language } = useI18n()
	const { value: product, problems } = readForm(PRODUCT_FORM, useWatch())
	if (!hasValidTerms(problems)) return <Hint>{t('products.rates.incomplete')}</Hint>
	const terms = creditTermsOf(product, 1)
	if (!terms) return <Alert severity="info">{t('products.rates.cashOnly')}</Alert>

	const { format } = new Intl.NumberFormat(language, { style: 'unit', unit: 'percent', maximumFractionDigits: 0 })
	const percent = (rate) => (rate > HIGHEST_SHOWN ? `> ${format(HIGHEST_SHOWN)}` : format(rate))
	const columns = {
		plan: ({ frequency, count }) => t(`plan.${frequency}`, { smart_count: count }),
		installment: ({ installment }) => money(installment),
		nominal: ({ rate }) => (rate ? <strong>{percent(rate.nominal)}</strong> : '–'),
		compounded: ({ rate }) => (rate ? percent(rate.compounded) : '–'),
	}
	return (
		<>
			<Hint>{t('products.rates.terms', { total: money(terms.creditTotal), down: money(terms.minDown) })}</Hint>
			<Card>
				<RecordTable rows={quotePlans(product, terms.minDown)} columns={columns} />
			</Card>
			<Hint>{t('products.rates.law')}</Hint>
		</>
	)
}
