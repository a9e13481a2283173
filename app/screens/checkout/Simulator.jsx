import { creditTermsOf } from '@installment-shopping/rules'
import { useState } from 'react'
import { useProduct } from '../../hooks/useRecord'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import MoneyField from '../../ui/atoms/MoneyField'
import Text from '../../ui/atoms/Text'
import EmptyState from '../../ui/EmptyState'
import MoneyButton from '../../ui/MoneyButton'
import OfflineNotice from '../../ui/OfflineNotice'
import Screen from '../../ui/Screen'
import WaitingScreen from '../../ui/WaitingScreen'
import { liveQuoteOf, useQuote, useTypedAmount } from './liveQuote'
import PlanPicker from './PlanPicker'
import { offeredPlanOf } from './purchase'
import QuantityRow from './QuantityRow'
import QuoteCard from './QuoteCard'

const UNDER_MINIMUM = ['amount_required', 'down_payment_too_low']

// Every amount is under the minimum while it is being typed. The hint says so in place, and the figures do not jump.
const DownPaymentField = ({ live, label }) => {
	const words = useI18n()
	const { text, minDown, problem } = useQuote(live)
	const minimum = words.problem({ code: 'down_payment_too_low', min: minDown })
	const error = UNDER_MINIMUM.includes(problem?.code) ? minimum : words.problem(problem)
	return <MoneyField label={label} hint={minimum} error={error} value={text} onChangeText={live.type} />
}

const ContinueButton = ({ live, ...props }) => (
	<MoneyButton disabled={useQuote(live, ({ problem }) => Boolean(problem))} {...props} />
)

/** Shows what a credit costs as the buyer shapes it, with the very rules that the server will apply. */
const Simulator = ({ navigation, route: { params } }) => {
	const { t, problem } = useI18n()
	const [product, query] = useProduct(params.productId)
	const [qty, setQty] = useState(params.qty ?? 1)
	const [wish, setWish] = useState(params)
	const typed = useTypedAmount(params.downPayment)

	const title = t('checkout.simulatorTitle')
	if (!product) return <WaitingScreen title={title} query={query} />
	if (!creditTermsOf(product, qty)) {
		return (
			<Screen title={title}>
				<QuantityRow product={product} qty={qty} onChange={setQty} />
				<EmptyState icon="ban" title={problem({ code: 'credit_not_offered' })} />
			</Screen>
		)
	}

	const plan = offeredPlanOf(product, wish)
	const live = liveQuoteOf(typed, product, { qty, ...plan })
	const openSchedule = () => {
		const { downPayment, creditTotal } = live.read()
		navigation.navigate(ROUTES.PLAN_SCHEDULE, { ...plan, downPayment, creditTotal })
	}
	const checkOut = () =>
		navigation.navigate(
			ROUTES.CHECKOUT,
			{ productId: product.id, mode: 'credit', qty, ...plan, downPayment: live.read().downPayment },
			{ pop: true },
		)

	const footer = (
		<>
			<OfflineNotice />
			<ContinueButton live={live} title={t('common.continue')} onPress={checkOut} />
		</>
	)

	return (
		<Screen title={title} footer={footer}>
			<QuantityRow product={product} qty={qty} onChange={setQty} />
			<PlanPicker product={product} {...plan} onChange={setWish} />
			<DownPaymentField live={live} label={t('checkout.downPayment')} />
			<QuoteCard live={live} onOpenSchedule={openSchedule} />
			<Text variant="caption" tone="muted">
				{t('checkout.smallPrint')}
			</Text>
		</Screen>
	)
}

export default Simulator
