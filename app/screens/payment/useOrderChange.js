import { debtOf, suggestPayment } from '@installment-shopping/rules'
import { useState } from 'react'
import { useI18n } from '../../hooks/useI18n'

const readFigures = (order, now) => ({ ...debtOf(order, now), suggested: suggestPayment(order, now) })

/**
 * Notices that what an order owes has changed since the buyer last looked: someone else paid, staff corrected it, or
 * midnight passed. `text` says so until `acknowledge` is called. `suggestedBefore` is the amount offered before.
 */
export const useOrderChange = (order, now) => {
	const { t } = useI18n()
	const figures = readFigures(order, now)
	const [seen, setSeen] = useState(figures)
	const hasChanged = figures.dueNow !== seen.dueNow || figures.balance !== seen.balance
	return {
		text: hasChanged ? t(figures.dueNow > 0 ? 'pay.changed.due' : 'pay.changed.nothingDue', figures) : undefined,
		suggestedBefore: seen.suggested,
		acknowledge: () => setSeen(figures),
	}
}
