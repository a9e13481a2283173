import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import { isRefusal } from '../../api/client'
import { useI18n } from '../../hooks/useI18n'
import Button from '../../ui/atoms/Button'
import Notice from '../../ui/Notice'
import PayFooter from '../payment/PayFooter'
import CreditLimitNotice from './CreditLimitNotice'
import { pricePurchase } from './purchase'
import { useCreditLimit } from './useCreditLimit'

const OUT_OF_BOUNDS = ['down_payment_too_low', 'down_payment_too_high']

/** The Pay button, under whatever stands in its way or has changed. These stay in sight however the form is scrolled. */
const CheckoutFooter = ({ form, purchase: { product, choices, address }, stock, earlier, deleted, onAddAddress }) => {
	const { t, problem: describe } = useI18n()
	const navigation = useNavigation()
	const checkCredit = useCreditLimit(earlier.unpaid)
	const [firstSeen] = useState(product)
	const { total, firstPayment, quote, problem } = pricePurchase(product, choices)
	const totalBefore = pricePurchase(firstSeen, choices).total

	// The buyer's own new order takes stock and credit. Until the list shows it, that would read as an obstacle.
	const isSettled = !form.isSubmitting && earlier.isKnown && !earlier.query.isFetching
	const creditProblem = isSettled && quote && !problem ? checkCredit(quote) : null
	const lacksStock = isSettled && stock < choices.qty
	const soldOutText = t(earlier.purchases.length > 0 ? 'checkout.noOtherLeft' : 'checkout.soldOut')
	const stockText = stock > 0 ? t('checkout.fewLeft', { count: stock }) : soldOutText
	const problemText = OUT_OF_BOUNDS.includes(problem?.code)
		? t('checkout.downPaymentProblem', { problem: describe(problem) })
		: describe(problem)
	const isBlocked = Boolean(lacksStock || problem || creditProblem)

	// The server's refusal is about the purchase as it was sent. Once that changes, the notices here say what is true.
	const forgetRefusal = useEffectEvent(() => form.status && isRefusal(form.status) && form.setStatus(undefined))
	useEffect(() => {
		forgetRefusal()
	}, [choices, total, address?.id, isBlocked])

	return (
		<>
			{total && totalBefore && total !== totalBefore ? (
				<Notice tone="warning" text={t('checkout.priceChanged', { before: totalBefore, now: total })} />
			) : null}
			{deleted ? (
				<Notice
					tone="warning"
					text={t(address ? 'checkout.addressReplaced' : 'checkout.addressDeleted', {
						deleted: deleted.label,
						other: address?.label,
					})}
				/>
			) : null}
			<Notice text={lacksStock ? stockText : problemText} />
			<CreditLimitNotice
				problem={creditProblem}
				onChooseDownPayment={(downPayment) => navigation.setParams({ downPayment })}
			/>
			{address ? (
				<PayFooter form={form} amount={firstPayment} disabled={isBlocked} />
			) : (
				<Button title={t('checkout.addAddress')} onPress={onAddAddress} />
			)}
		</>
	)
}

export default CheckoutFooter
