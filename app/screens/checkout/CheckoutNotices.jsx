import { useNavigation } from '@react-navigation/native'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import Notice from '../../ui/Notice'
import { priceOf } from './purchase'

/** What the buyer must know before paying: a changed price, too little stock, a plan that no longer fits, an unpaid order. */
const CheckoutNotices = ({ product, firstSeen, choices, unpaidOrder }) => {
	const { t, problem } = useI18n()
	const navigation = useNavigation()
	const [before, price] = [firstSeen, product].map((version) => priceOf(version, choices))
	const hasChanged = before.total && price.total && before.total !== price.total
	const isAboutDownPayment = price.problem?.code.startsWith('down_payment')
	return (
		<>
			<Notice
				tone="warning"
				text={hasChanged && t('checkout.priceChanged', { before: before.total, now: price.total })}
			/>
			<Notice
				text={
					product.stock < choices.qty &&
					(product.stock ? t('checkout.fewLeft', { count: product.stock }) : t('checkout.soldOut'))
				}
			/>
			<Notice
				text={
					isAboutDownPayment
						? t('checkout.downPaymentProblem', { problem: problem(price.problem) })
						: problem(price.problem)
				}
			/>
			{unpaidOrder ? (
				<Notice
					tone="accent"
					text={t('checkout.alreadyOrdered', { ref: unpaidOrder.ref })}
					action={{
						title: t('payment.seeOrder'),
						onPress: () => navigation.navigate(ROUTES.ORDER, { orderId: unpaidOrder.id }),
					}}
				/>
			) : null}
		</>
	)
}

export default CheckoutNotices
