import { FREQUENCY_RULES } from './frequencies.js'

const HALVINGS = 100

/**
 * What a quote costs a year, in percent: the rate at which its installments repay the part of the cash price that
 * the buyer did not put down. Null when the down payment already covers the cash price. For display only.
 */
export const computeYearlyRate = ({
	cashTotal,
	downPayment,
	frequency,
	count,
	installment,
	lastInstallment,
	financed,
}) => {
	const borrowed = cashTotal - downPayment
	if (borrowed <= 0) return null
	const presentValue = (rate) => {
		let value = lastInstallment / (1 + rate)
		for (let index = 1; index < count; index++) value = (value + installment) / (1 + rate)
		return value
	}
	let low = 0
	let high = financed / borrowed
	for (let step = 0; step < HALVINGS; step++) {
		const middle = (low + high) / 2
		if (presentValue(middle) > borrowed) low = middle
		else high = middle
	}
	const periods = FREQUENCY_RULES[frequency].periodsAYear
	return { nominal: low * periods * 100, compounded: ((1 + low) ** periods - 1) * 100 }
}
