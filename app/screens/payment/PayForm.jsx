import { nextPaymentOf, parseAmount, paymentProblemOf, paymentFormSchema } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { isAwaitingApproval } from '../../helpers/pendingPayment'
import { useForm } from '../../hooks/useForm'
import { useNow } from '../../hooks/useNow'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import Button from '../../ui/atoms/Button'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import HeroAmount from '../../ui/HeroAmount'
import Notice from '../../ui/Notice'
import Screen from '../../ui/Screen'
import AmountPicker from './AmountPicker'
import PayFooter from './PayFooter'
import PendingNotice from './PendingNotice'
import SettlingPreview from './SettlingPreview'
import { useEarlierPayment } from './useEarlierPayment'
import { useOnePayment } from './useOnePayment'
import { useWalletDefaults } from './useWalletDefaults'
import WalletFields from './WalletFields'

// The form keeps these as they were when it opened, so that a refresh of the order never changes what a tap pays.
const purposeOf = (order, { amount, editable }) => {
	const next = nextPaymentOf(order)
	return { orderId: order.id, kind: next?.kind, amount: String(amount ?? (editable ? '' : (next?.amount ?? ''))) }
}

/** The amount, what it will settle, and the wallet. */
const PayForm = ({ order, operators, wish }) => {
	const { t, problem } = useI18n()
	const navigation = useNavigation()
	const now = useNow()
	const showPayment = (paymentId) => navigation.replace(ROUTES.PAYMENT, { paymentId })
	const pending = useEarlierPayment(order, now, showPayment)
	const pay = useOnePayment(showPayment)
	const form = useForm({
		schema: paymentFormSchema,
		initialValues: { ...purposeOf(order, wish), ...useWalletDefaults(operators, wish.operator) },
		onSubmit: (details) => pay(order, details),
	})

	const { kind } = form.values
	const { value: amount, problem: unreadable } = parseAmount(form.values.amount)
	const refusal = paymentProblemOf(order, { kind, amount }) ?? unreadable
	const isAboutAmount = wish.editable && refusal?.code.startsWith('amount_')
	const amountField = {
		...form.field('amount'),
		readOnly: form.isSubmitting,
		error: isAboutAmount && form.values.amount ? problem(refusal) : undefined,
	}
	const preview = kind === 'installment' && !refusal ? <SettlingPreview order={order} amount={amount} /> : null

	const footer =
		isAwaitingApproval(pending, now) && !form.isSubmitting ? (
			<Button title={t('payment.seePayment')} onPress={() => showPayment(pending.id)} />
		) : (
			<PayFooter form={form} amount={amount} disabled={Boolean(refusal)} />
		)

	return (
		<Screen title={t('payment.title', { ref: order.ref })} footer={footer}>
			<PendingNotice order={order} payment={pending} now={now} />
			<Notice text={!isAboutAmount && problem(refusal)} />
			{wish.editable ? (
				<>
					<AmountPicker order={order} now={now} field={amountField} />
					{preview ? <Card aria-live="polite">{preview}</Card> : null}
				</>
			) : (
				<Card>
					<View>
						<Text tone="muted">{t('checkout.dueToday')}</Text>
						<HeroAmount value={amount ?? 0} />
					</View>
					{preview ?? <Text tone="muted">{order.productName}</Text>}
				</Card>
			)}
			<WalletFields form={form} operators={operators} isRetry={Boolean(wish.operator)} />
		</Screen>
	)
}

export default PayForm
