import { OPERATORS, SECOND } from '@installment-shopping/rules'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { StyleSheet, View } from 'react-native'
import { toast } from 'sonner-native'
import { vibrateOutcome } from '../../device/haptics'
import { approvalTimeLeft } from '../../helpers/pendingPayment'
import { useNow } from '../../hooks/useNow'
import { usePaymentPolling } from '../../hooks/usePaymentPolling'
import { useOrder } from '../../hooks/useRecord'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import { SPACE } from '../../theme'
import Text from '../../ui/atoms/Text'
import HeroAmount from '../../ui/HeroAmount'
import Screen from '../../ui/Screen'
import WaitingScreen from '../../ui/WaitingScreen'
import { amountShownOf, stageOf } from './stage'
import StageActions from './StageActions'
import StageDetails from './StageDetails'
import StageRing from './StageRing'

// Long enough to see the tick.
const SUCCESS_PAUSE = 1200

/** Follows one payment. It only reads: the operator's word, through the server, is what changes a status. */
const PaymentStatus = ({ navigation, route }) => {
	const { t } = useI18n()
	const isFocused = useIsFocused()
	const now = useNow(SECOND)
	const query = usePaymentPolling(route.params.paymentId, now)
	const payment = query.currentData
	// Refunds matter only once money has moved, so a pending payment costs no read of its order.
	const [order] = useOrder(payment?.orderId, { withPayments: payment?.status === 'success' })
	const stage = payment && stageOf(payment, order, now)
	const status = payment?.status

	const seeOrder = () => navigation.popTo(ROUTES.ORDER, { orderId: payment.orderId })
	const finish = useEffectEvent(() => {
		toast.success(t('payment.thanks', { amount: payment.amount }), { duration: 2 * SECOND })
		seeOrder()
	})

	useEffect(() => {
		if (status && status !== 'pending') vibrateOutcome(status === 'success')
	}, [status])

	useEffect(() => {
		if (stage !== 'applied' || !isFocused) return undefined
		const timer = setTimeout(() => finish(), SUCCESS_PAUSE)
		return () => clearTimeout(timer)
	}, [stage, isFocused])

	if (!payment) return <WaitingScreen leave="close" query={query} />
	const view = { stage, payment, order }
	return (
		<Screen leave="close" onLeave={seeOrder} footer={<StageActions {...view} query={query} onSeeOrder={seeOrder} />}>
			<View style={styles.hero}>
				<StageRing stage={stage} timeLeft={approvalTimeLeft(payment, now)} />
				<Text role="heading" aria-live="polite" variant="headline" center style={styles.heading}>
					{t(`payment.stages.${stage}`)}
				</Text>
				<HeroAmount value={amountShownOf(view)} center />
				<Text tone="muted" center>{`${OPERATORS[payment.operator].name} · ${payment.walletNumber}`}</Text>
			</View>
			<StageDetails {...view} now={now} />
		</Screen>
	)
}

const styles = StyleSheet.create({ hero: { gap: SPACE.xs }, heading: { marginTop: SPACE.sm } })

export default PaymentStatus
