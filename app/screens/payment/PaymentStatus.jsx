import { SECOND } from '@installment-shopping/rules'
import { useIsFocused } from '@react-navigation/native'
import { skipToken } from '@reduxjs/toolkit/query'
import { useEffect, useEffectEvent } from 'react'
import { StyleSheet, View } from 'react-native'
import { toast } from 'sonner-native'
import { useOrderQuery } from '../../api/ordersApi'
import config from '../../config'
import { vibrateOutcome } from '../../device/haptics'
import { approvalTimeLeft } from '../../helpers/pendingPayment'
import { useI18n } from '../../hooks/useI18n'
import { useNow } from '../../hooks/useNow'
import { useOperatorName } from '../../hooks/useOperatorName'
import { usePaymentPolling } from '../../hooks/usePaymentPolling'
import { useOrder } from '../../hooks/useRecord'
import { ROUTES } from '../../routes'
import { SPACE } from '../../theme'
import Text from '../../ui/atoms/Text'
import HeroAmount from '../../ui/HeroAmount'
import Screen from '../../ui/Screen'
import WaitingScreen from '../../ui/WaitingScreen'
import { chooseAmountShown, findStage, hasLapsed } from './stage'
import StageActions from './StageActions'
import StageDetails from './StageDetails'
import StageRing from './StageRing'
import SuccessMark from './SuccessMark'
import { useAwaitedPayment } from './useAwaitedPayment'

// Long enough to see the tick arrive.
const SUCCESS_PAUSE = 1600

/** Follows one payment. It only reads: the operator's word, through the server, is what changes a status. */
const PaymentStatus = ({ navigation, route }) => {
	const { t } = useI18n()
	const nameOperator = useOperatorName()
	const isFocused = useIsFocused()
	const now = useNow(SECOND)
	const query = usePaymentPolling(route.params.paymentId, now)
	const payment = query.currentData
	const status = payment?.status
	// Refunds matter only once money has moved, so a pending payment costs no read of its order.
	const [order] = useOrder(payment?.orderId, { withPayments: status === 'success' })
	const stage = payment && findStage(payment, order, now)
	const wasAwaited = useAwaitedPayment(payment, order)

	// The server will either confirm a lapsed order or cancel it.
	useOrderQuery(hasLapsed(order, now) ? order.id : skipToken, {
		pollingInterval: 2 * config.pollInterval,
		skipPollingIfUnfocused: true,
	})

	const seeOrder = () =>
		navigation.popTo(ROUTES.ORDER, {
			orderId: payment.orderId,
			...(status === 'success' && { paidPaymentId: payment.id }),
		})
	const finish = useEffectEvent(() => {
		toast.success(t('payment.thanks', { amount: payment.amount }), { duration: 2 * SECOND })
		seeOrder()
	})

	useEffect(() => {
		if (wasAwaited && status !== 'pending') vibrateOutcome(status === 'success')
	}, [status, wasAwaited])

	useEffect(() => {
		if (stage !== 'applied' || !wasAwaited || !isFocused) return undefined
		const timer = setTimeout(() => finish(), SUCCESS_PAUSE)
		return () => clearTimeout(timer)
	}, [stage, wasAwaited, isFocused])

	if (!payment) return <WaitingScreen leave="close" query={query} />
	const operator = nameOperator(payment.operator)
	const view = { stage, payment, order, now, operator, query }
	const isCelebrating = wasAwaited && ['received', 'applied'].includes(stage)
	return (
		<Screen leave="close" onLeave={seeOrder} footer={<StageActions {...view} onSeeOrder={seeOrder} />}>
			<View style={styles.hero}>
				{isCelebrating ? <SuccessMark /> : <StageRing stage={stage} timeLeft={approvalTimeLeft(payment, now)} />}
				<Text role="heading" aria-live="polite" variant="headline" center style={styles.heading}>
					{t(`payment.stages.${stage}`, { operator })}
				</Text>
				<HeroAmount value={chooseAmountShown(view)} center />
				<Text tone="muted" center>{`${operator} · ${payment.walletNumber}`}</Text>
			</View>
			<StageDetails {...view} />
		</Screen>
	)
}

const styles = StyleSheet.create({ hero: { gap: SPACE.xs }, heading: { marginTop: SPACE.sm } })

export default PaymentStatus
