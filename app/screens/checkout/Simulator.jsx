import { creditTermsOf, parseAmount, quoteCredit } from '@installment-shopping/rules'
import { useState } from 'react'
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

const NOTHING_TO_SPLIT = { installment: null, lastInstallment: null }

/** Shows what a credit costs as the buyer shapes it, with the very rules that the server will apply. */
const Simulator = ({ navigation, route: { params } }) => {
	const { t, problem } = useWords()
	const [product, query] = useProduct(params.productId)
	const [qty, setQty] = useState(params.qty ?? 1)
	const [wish, setWish] = useState(params)
	// Until the buyer types, the down payment follows the minimum.
	const [typed, setTyped] = useState(params.downPayment?.toString())

	const title = t('checkout.simulatorTitle')
	if (!product) return <WaitingScreen title={title} query={query} />
	const terms = creditTermsOf(product, qty)
	if (!terms) {
		return (
			<Screen title={title}>
				<EmptyState icon="ban" title={problem({ code: 'credit_not_offered' })} />
			</Screen>
		)
	}

	const plan = offeredPlanOf(product, wish)
	const text = typed ?? String(terms.minDown)
	const { value: downPayment, problem: unreadable } = parseAmount(text)
	const quote = unreadable
		? { ...terms, ...plan, ...NOTHING_TO_SPLIT, problem: unreadable }
		: quoteCredit(product, { qty, ...plan, downPayment })

	const openSchedule = () =>
		navigation.navigate(ROUTES.PLAN_SCHEDULE, { ...plan, downPayment, creditTotal: quote.creditTotal })
	const proceed = () =>
		navigation.navigate(
			ROUTES.CHECKOUT,
			{ productId: product.id, mode: 'credit', qty, ...plan, downPayment },
			{ pop: true },
		)

	const footer = (
		<>
			<OfflineNotice />
			<MoneyButton title={t('common.continue')} disabled={Boolean(quote.problem)} onPress={proceed} />
		</>
	)

	return (
		<Screen title={title} footer={footer}>
			<QuantityRow product={product} qty={qty} onChange={setQty} />
			<PlanPicker product={product} {...plan} onChange={setWish} />
			<MoneyField
				label={t('checkout.downPayment')}
				hint={quote.problem?.min ? null : problem({ code: 'down_payment_too_low', min: terms.minDown })}
				error={problem(quote.problem)}
				value={text}
				onChangeText={setTyped}
				selectTextOnFocus
			/>
			<QuoteCard quote={quote} onOpenSchedule={openSchedule} />
			<Text variant="caption" tone="muted">
				{t('checkout.smallPrint')}
			</Text>
		</Screen>
	)
}

export default Simulator
