import { failureText } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { useI18n } from '../../hooks/useI18n'
import { useOperatorName } from '../../hooks/useOperatorName'
import { useShortDays } from '../../hooks/useShortDays'
import { ROUTES } from '../../routes'
import { SIZE, SPACE } from '../../theme'
import Icon from '../../ui/atoms/Icon'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'
import Touchable from '../../ui/atoms/Touchable'
import StatusRow from '../../ui/StatusRow'

const TONES = { pending: 'warning', failed: 'danger' }

/** Payments made in the app and those that staff recorded, as one list, newest first. */
export const mergePayments = (payments, directPayments) =>
	[...payments, ...directPayments.map((payment) => ({ ...payment, isDirect: true }))].sort((one, other) =>
		other.createdAt.localeCompare(one.createdAt),
	)

const describePayment = ({ kind, operator, walletNumber, status, failureReason }, { t, language }, nameOperator) => ({
	source: `${nameOperator(operator)} ${walletNumber.replace(' ', '\u00a0')}`,
	remark: failureReason ? failureText(failureReason, language) : kind === 'down_payment' && t('checkout.downPayment'),
	badge: status !== 'success' && {
		title: t([`payment.status.${status}`, 'orders.unknownStatus']),
		tone: TONES[status],
	},
	hasReceipt: status === 'success',
})

const describeDirectPayment = ({ channel, reversed, replaced }, { t }, nameOperator) => ({
	source:
		channel === 'cash' ? t('orders.direct.cash') : t('orders.direct.transfer', { operator: nameOperator(channel) }),
	remark: reversed && t(replaced ? 'orders.direct.replaced' : 'orders.direct.reversed'),
	badge: reversed && { title: t('orders.direct.notCounted') },
	hasReceipt: true,
})

/** One payment. Money that was received opens its receipt. */
const PaymentRow = ({ payment, now, style }) => {
	const i18n = useI18n()
	const { t, money } = i18n
	const { shortDay } = useShortDays(now)
	const nameOperator = useOperatorName()
	const navigation = useNavigation()
	const describe = payment.isDirect ? describeDirectPayment : describePayment
	const { source, remark, badge, hasReceipt } = describe(payment, i18n, nameOperator)
	const detail = [`${shortDay(payment.createdAt)} · ${source}`, remark].filter(Boolean).join('\n')
	const row = { title: money(payment.amount), detail, badge }
	if (!hasReceipt) return <StatusRow {...row} style={style} />

	const openReceipt = () => navigation.navigate(ROUTES.RECEIPT, { paymentId: payment.id, isDirect: payment.isDirect })
	return (
		<Touchable onPress={openReceipt}>
			<StatusRow {...row} style={[styles.tappable, style]}>
				<Row style={styles.link}>
					{badge ? null : (
						<Text variant="strong" tone="accent">
							{t('receipt.title')}
						</Text>
					)}
					<Icon name="chevron-right" size={12} tone="accent" />
				</Row>
			</StatusRow>
		</Touchable>
	)
}

const styles = StyleSheet.create({ tappable: { minHeight: SIZE.touch }, link: { columnGap: SPACE.xs } })

export default PaymentRow
