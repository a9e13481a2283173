import { creditTermsOf } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useDispatch } from 'react-redux'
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
import { choosePlan, quoteTypedAmount } from './purchase'
import QuantityRow from './QuantityRow'
import QuoteCard from './QuoteCard'
import { useCreditLimit } from './useCreditLimit'

const UNDER_MINIMUM = ['amount_required', 'down_payment_too_low']

// Every amount is under the minimum while it is being typed. The hint says so in place, and the figures do not jump.
const DownPaymentField = ({ minDown, problem, ...props }) => {
	const { t, problem: describe } = useI18n()
	const minimum = describe({ code: 'down_payment_too_low', min: minDown })
	const error = UNDER_MINIMUM.includes(problem?.code) ? minimum : describe(problem)
	return <MoneyField label={t('checkout.downPayment')} hint={minimum} error={error} {...props} />
}

// Null means that the buyer has typed nothing, and then the down payment follows the minimum.
const chooseFirstText = (product, { qty = 1, downPayment }) =>
	!downPayment || downPayment === creditTermsOf(product, qty)?.minDown ? null : String(downPayment)

/** Shows what a credit costs as the buyer shapes it, with the same rules that the server will apply. */
const SimulatorForm = ({ product, wish, unpaid }) => {
	const { t, problem: describe } = useI18n()
	const navigation = useNavigation()
	const dispatch = useDispatch()
	const checkCredit = useCreditLimit(unpaid)
	const [qty, setQty] = useState(wish.qty ?? 1)
	const [wishedPlan, setWishedPlan] = useState(wish)
	const [typed, setTyped] = useState(() => chooseFirstText(product, wish))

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

	const { frequency, count } = choosePlan(product, wishedPlan)
	const text = typed ?? String(terms.minDown)
	const quote = quoteTypedAmount(product, { qty, frequency, count }, text)
	const { downPayment, creditTotal } = quote
	// While the amount is unusable, the notice is about the minimum, so it does not come and go with each key.
	const creditProblem = checkCredit(quote.problem ? { ...terms, downPayment: terms.minDown } : quote)

	const openSchedule = () => navigation.navigate(ROUTES.PLAN_SCHEDULE, { frequency, count, downPayment, creditTotal })
	const checkOut = () => {
		const plan = { productId: product.id, mode: 'credit', qty, frequency, count, downPayment }
		dispatch(planConfirmed(plan))
		navigation.navigate(ROUTES.CHECKOUT, plan, { pop: true, merge: true })
	}

	const footer = (
		<>
			<CreditLimitNotice problem={creditProblem} onChooseDownPayment={(amount) => setTyped(String(amount))} />
			<OfflineNotice />
			<MoneyButton title={t('common.continue')} disabled={Boolean(quote.problem || creditProblem)} onPress={checkOut} />
		</>
	)

	return (
		<Screen title={title} footer={footer}>
			{item}
			<PlanPicker product={product} frequency={frequency} count={count} onChange={setWishedPlan} />
			<DownPaymentField minDown={terms.minDown} problem={quote.problem} value={text} onChangeText={setTyped} />
			<QuoteCard quote={quote} onOpenSchedule={openSchedule} />
			<Text variant="caption" tone="muted">
				{t('checkout.smallPrint')}
			</Text>
		</Screen>
	)
}

export default SimulatorForm
