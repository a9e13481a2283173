import { creditTermsOf } from '@installment-shopping/rules'
import { useState } from 'react'
import useLatestCallback from 'use-latest-callback'
import { useProduct } from '../../hooks/useRecord'
import { useWords } from '../../hooks/useWords'
import { ROUTES } from '../../routes'
import MoneyField from '../../ui/atoms/MoneyField'
import Text from '../../ui/atoms/Text'
import EmptyState from '../../ui/EmptyState'
import MoneyButton from '../../ui/MoneyButton'
import OfflineNotice from '../../ui/OfflineNotice'
import Screen from '../../ui/Screen'
import WaitingScreen from '../../ui/WaitingScreen'
import PlanPicker from './PlanPicker'
import { offeredPlanOf } from './purchase'
import QuantityRow from './QuantityRow'
import QuoteCard from './QuoteCard'
import { QuoteProvider, useQuote } from './QuoteContext'

const DownPaymentField = () => {
	const { t, problem } = useWords()
	const { quote, text, setText } = useQuote()
	return (
		<MoneyField
			label={t('checkout.downPayment')}
			hint={quote.problem?.min ? null : problem({ code: 'down_payment_too_low', min: quote.minDown })}
			error={problem(quote.problem)}
			value={text}
			onChangeText={setText}
		/>
	)
}

const ContinueButton = ({ onContinue }) => {
	const { t } = useWords()
	const { quote } = useQuote()
	const proceed = useLatestCallback(() => onContinue(quote.downPayment))
	return <MoneyButton title={t('common.continue')} disabled={Boolean(quote.problem)} onPress={proceed} />
}

/** Shows what a credit costs as the buyer shapes it, with the very rules that the server will apply. */
const Simulator = ({ navigation, route: { params } }) => {
	const { t, problem } = useWords()
	const [product, query] = useProduct(params.productId)
	const [qty, setQty] = useState(params.qty ?? 1)
	const [wish, setWish] = useState(params)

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
	const openSchedule = ({ downPayment, creditTotal }) =>
		navigation.navigate(ROUTES.PLAN_SCHEDULE, { ...plan, downPayment, creditTotal })
	const checkOut = (downPayment) =>
		navigation.navigate(
			ROUTES.CHECKOUT,
			{ productId: product.id, mode: 'credit', qty, ...plan, downPayment },
			{ pop: true },
		)

	const footer = (
		<>
			<OfflineNotice />
			<ContinueButton onContinue={checkOut} />
		</>
	)

	return (
		<QuoteProvider product={product} qty={qty} plan={plan} firstDownPayment={params.downPayment}>
			<Screen title={title} footer={footer}>
				<QuantityRow product={product} qty={qty} onChange={setQty} />
				<PlanPicker product={product} {...plan} onChange={setWish} />
				<DownPaymentField />
				<QuoteCard onOpenSchedule={openSchedule} />
				<Text variant="caption" tone="muted">
					{t('checkout.smallPrint')}
				</Text>
			</Screen>
		</QuoteProvider>
	)
}

export default Simulator
