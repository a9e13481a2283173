import { formatAmount, formatPhone } from '@installment-shopping/rules'
import { useIsOwner } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { FormButton, useReasonField } from '../ui/FormButton.jsx'

/** What a buyer owes on credit, against their ceiling. */
export const BuyerCredit = ({ buyer: { credit, creditCeiling } }) => {
	const { t, money } = useI18n()
	const figures = { owed: money(credit.owed), ceiling: money(credit.ceiling) }
	if (credit.ceiling === 0) return t('buyer.credit.stopped', figures)
	return t(creditCeiling === null ? 'buyer.credit.shopCeiling' : 'buyer.credit.ownCeiling', figures)
}

/** An owner's changes to a buyer: a new number, and a ceiling of their own. */
export const BuyerActions = ({ buyer }) => {
	const { t, question, language } = useI18n()
	const reason = useReasonField()
	if (!useIsOwner() || buyer.eraseBy || buyer.erasedAt) return null
	const action = (name) => ({
		method: 'PATCH',
		path: `/staff/buyers/${buyer.id}`,
		doneText: () => t(`buyer.${name}.done`),
	})
	const ceiling = buyer.creditCeiling === null ? '' : formatAmount(buyer.creditCeiling, language)
	return (
		<>
			<FormButton
				size="small"
				action={action('ceiling')}
				question={question('buyer.ceiling')}
				fields={{
					creditCeiling: {
						label: t('buyer.ceiling.label'),
						help: t('buyer.ceiling.help'),
						initial: ceiling,
						inputMode: 'numeric',
					},
					reason,
				}}
				toBody={(values) => ({ creditCeiling: null, ...values })}
			>
				{t('buyer.ceiling.action')}
			</FormButton>
			<FormButton
				size="small"
				action={action('phone')}
				question={question('buyer.phone', { phone: formatPhone(buyer.phone) })}
				fields={{ phone: { label: t('buyer.phone.label'), type: 'tel' }, reason }}
				toBody={(values) => ({ phone: '', ...values })}
			>
				{t('buyer.phone.action')}
			</FormButton>
		</>
	)
}
