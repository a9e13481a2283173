import {
	nextPaymentOf,
	parseAmount,
	paymentFormSchema,
	findPaymentProblem,
	suggestPayment,
} from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { isAwaitingApproval } from '../../helpers/pendingPayment'
import { useForm } from '../../hooks/useForm'
import { useI18n } from '../../hooks/useI18n'
import { useNow } from '../../hooks/useNow'
import { useUnpaidStage } from '../../hooks/useUnpaidStage'
import { ROUTES } from '../../routes'
import Button from '../../ui/atoms/Button'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import HeroAmount from '../../ui/HeroAmount'
import ItemRow from '../../ui/ItemRow'
import Notice from '../../ui/Notice'
import Screen from '../../ui/Screen'
import AmountPicker from './AmountPicker'
import PayFooter from './PayFooter'
import PendingNotice from './PendingNotice'
import SettlingPreview from './SettlingPreview'
import { useEarlierPayment } from './useEarlierPayment'
import { useOnePayment } from './useOnePayment'
import { useOrderChange } from './useOrderChange'
import { useWalletDefaults } from './useWalletDefaults'
import WalletFields from './WalletFields'

// The form keeps these as they were when it opened, so that a refresh of the order never changes what a tap pays.
const choosePurpose = (order, { amount, blank }, now) => {
	const kind = nextPaymentOf(order)?.kind
	const asked = kind === 'installment' ? (blank ? '' : amount) : undefined
	return { orderId: order.id, kind, amount: String(asked ?? (suggestPayment(order, now) || '')) }
}

/** Why the order can take no such payment at all, in words. A problem with the amount is the field's to show. */
const useObstacle = (order, refusal, now) => {
	const { t, problem } = useI18n()
	const unpaidStage = useUnpaidStage(order, now)
	if (unpaidStage === 'lapsed' || unpaidStage === 'waiting') return t(`orders.unpaid.${unpaidStage}`)
	if (refusal?.code === 'wrong_payment_kind') return t('pay.alreadyPaid')
	return refusal && !refusal.code.startsWith('amount_') ? problem(refusal) : undefined
}

/** The product, the amount, what it will settle, and the wallet. `params` are the route's. */
const PayForm = ({ order, operators, params }) => {
	const { t, problem } = useI18n()
	const navigation = useNavigation()
	const now = useNow()
	const showPayment = (paymentId) => navigation.replace(ROUTES.PAYMENT, { paymentId })
	const pending = useEarlierPayment(order, now, showPayment)
	const pay = useOnePayment(showPayment)
	const change = useOrderChange(order, now)
	const form = useForm({
		schema: paymentFormSchema,
		initialValues: { ...choosePurpose(order, params, now), ...useWalletDefaults(operators, params.operator) },
		onSubmit: (details) => pay(order, details),
	})

	const { kind } = form.values
	const { value: amount, problem: unreadable } = parseAmount(form.values.amount)
	const refusal = findPaymentProblem(order, { kind, amount }) ?? unreadable
	const obstacle = useObstacle(order, refusal, now)
	const amountField = {
		...form.field('amount'),
		readOnly: form.isSubmitting,
		error: form.values.amount ? problem(refusal) : undefined,
	}

	// An amount that the buyer chose stays. The suggested one follows the order.
	const reviewAmount = () => {
		if (amount === change.suggestedBefore) form.setFieldValue('amount', String(suggestPayment(order, now) || ''))
		change.acknowledge()
	}

	const item = <ItemRow imageUrl={order.productImageUrl} name={order.productName} detail={order.ref} />
	if (obstacle && !form.isSubmitting) {
		const seeOrder = () => navigation.popTo(ROUTES.ORDER, { orderId: order.id })
		return (
			<Screen title={t('payment.pay')} footer={<Button title={t('payment.seeOrder')} onPress={seeOrder} />}>
				{item}
				<Notice tone="warning" text={obstacle} />
			</Screen>
		)
	}

	const chooseFooter = () => {
		if (!form.isSubmitting && isAwaitingApproval(pending, now)) {
			return <Button title={t('payment.seePayment')} onPress={() => showPayment(pending.id)} />
		}
		if (!form.isSubmitting && change.text) {
			return (
				<>
					<Notice tone="warning" text={change.text} />
					<Button title={t('pay.changed.review')} onPress={reviewAmount} />
				</>
			)
		}
		return <PayFooter form={form} amount={amount} disabled={Boolean(refusal)} />
	}

	return (
		<Screen title={t('payment.pay')} footer={chooseFooter()}>
			{item}
			<PendingNotice order={order} payment={pending} now={now} />
			{kind === 'installment' ? (
				<>
					<AmountPicker order={order} now={now} validAmount={refusal ? null : amount} field={amountField} />
					{refusal ? null : <SettlingPreview order={order} amount={amount} now={now} />}
				</>
			) : (
				<Card>
					<View>
						<Text tone="muted">{t(`pay.first.${kind}`)}</Text>
						<HeroAmount value={amount} />
					</View>
				</Card>
			)}
			<WalletFields form={form} operators={operators} isRetry={Boolean(params.operator)} />
		</Screen>
	)
}

export default PayForm
