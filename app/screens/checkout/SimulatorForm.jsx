import { creditTermsOf } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { memo, useState } from 'react'
import { useDispatch } from 'react-redux'
import useLatestCallback from 'use-latest-callback'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import { planConfirmed } from '../../store/purchases'
import MoneyField from '../../ui/atoms/MoneyField'
import Text from '../../ui/atoms/Text'
import EmptyState from '../../ui/EmptyState'
import MoneyButton from '../../ui/MoneyButton'
import OfflineNotice from '../../ui/OfflineNotice'
import Screen from '../../ui/Screen'
import CreditLimitNotice from './CreditLimitNotice'
import { countAvailable } from './earlierOrders'
import PlanPicker from './PlanPicker'
import { choosePlan } from './purchase'
import QuantityRow from './QuantityRow'
import QuoteCard from './QuoteCard'
import QuoteProvider, { useQuote } from './QuoteProvider'
import { useCreditLimit } from './useCreditLimit'

const UNDER_MINIMUM = ['amount_required', 'down_payment_too_low']

// Every amount is under the minimum while it is being typed. The hint says so in place, and the figures do not jump.
const DownPaymentField = ({ label }) => {
	const { problem: describe } = useI18n()
	const { quote, creditProblem, text, setText } = useQuote()
	const minimum = describe({ code: 'down_payment_too_low', min: quote.minDown })
	const error = UNDER_MINIMUM.includes(quote.problem?.code) ? minimum : describe(quote.problem)
	return (
		<>
			<MoneyField label={label} hint={minimum} error={error} value={text} onChangeText={setText} />
			{creditProblem ? (
				<CreditLimitNotice problem={creditProblem} onChooseDownPayment={(amount) => setText(String(amount))} />
			) : null}
		</>
	)
}

// With a handler that stays the same, a key draws the button only when it turns on or off.
const MemoButton = memo(MoneyButton)

const ContinueButton = ({ title, onContinue }) => {
	const { quote, creditProblem } = useQuote()
	const isRefused = Boolean(quote.problem || creditProblem)
	const press = useLatestCallback(() => onContinue(quote.downPayment))
	return <MemoButton title={title} disabled={isRefused} onPress={press} />
}

/** Shows what a credit costs as the buyer shapes it, with the same rules that the server will apply. */
const SimulatorForm = ({ product, wish, unpaid }) => {
	const { t, problem: describe } = useI18n()
	const navigation = useNavigation()
	const dispatch = useDispatch()
	const checkCredit = useCreditLimit(unpaid)
	const [qty, setQty] = useState(wish.qty ?? 1)
	const [wishedPlan, setWishedPlan] = useState(wish)

	const title = t('checkout.simulatorTitle')
	const terms = creditTermsOf(product, qty)
	const item = <QuantityRow product={product} stock={countAvailable(product, unpaid)} qty={qty} onChange={setQty} />
	if (!terms) {
		return (
			<Screen title={title}>
				{item}
				<EmptyState icon="ban" title={describe({ code: 'credit_not_offered' })} />
			</Screen>
		)
	}

	const plan = choosePlan(product, wishedPlan)
	const openSchedule = (downPayment) =>
		navigation.navigate(ROUTES.PLAN_SCHEDULE, { ...plan, downPayment, creditTotal: terms.creditTotal })
	const checkOut = (downPayment) => {
		const choices = { productId: product.id, mode: 'credit', qty, ...plan, downPayment }
		dispatch(planConfirmed(choices))
		navigation.navigate(ROUTES.CHECKOUT, choices, { pop: true, merge: true })
	}

	const footer = (
		<>
			<OfflineNotice />
			<ContinueButton title={t('common.continue')} onContinue={checkOut} />
		</>
	)

	return (
		<QuoteProvider
			product={product}
			choices={{ qty, ...plan }}
			firstDownPayment={wish.downPayment}
			checkCredit={checkCredit}
		>
			<Screen title={title} footer={footer}>
				{item}
				<PlanPicker product={product} {...plan} onChange={setWishedPlan} />
				<DownPaymentField label={t('checkout.downPayment')} />
				<QuoteCard plan={plan} terms={terms} onOpenSchedule={openSchedule} />
				<Text variant="caption" tone="muted">
					{t('checkout.smallPrint')}
				</Text>
			</Screen>
		</QuoteProvider>
	)
}

export default SimulatorForm
