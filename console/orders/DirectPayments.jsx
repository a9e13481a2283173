import { CHANNELS } from '@installment-shopping/rules'
import { useIsOwner } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { Source } from '../money/Source.jsx'
import { FormButton, useReasonField } from '../ui/FormButton.jsx'
import { PagedTable } from '../ui/PagedTable.jsx'
import { Section } from '../ui/Section.jsx'
import { Status } from '../ui/Status.jsx'
import { Caption } from '../ui/Text.jsx'

/** Records money that reached the shop outside the app. The amount has no default: staff type what they counted. */
export const RecordDirectPayment = ({ order }) => {
	const { t, money, question } = useI18n()
	const fields = {
		amount: {
			label: t('directPayments.record.amount'),
			inputMode: 'numeric',
			errorCode: 'amount_above_balance',
			help: t('directPayments.record.amountHelp', { dueNow: money(order.dueNow), balance: money(order.balance) }),
		},
		channel: {
			label: t('directPayments.record.channel'),
			initial: 'cash',
			choices: Object.fromEntries(CHANNELS.map((channel) => [channel, t(`columns.channels.${channel}`)])),
		},
		reference: { label: t('directPayments.record.reference'), help: t('directPayments.record.referenceHelp') },
	}
	const action = {
		path: `/staff/orders/${order.id}/direct-payments`,
		doneText: ({ amount }) => t('directPayments.record.done', { amount: money(amount) }),
	}
	return (
		<FormButton
			variant={order.status === 'delivered' ? 'contained' : 'outlined'}
			action={action}
			question={question('directPayments.record', order)}
			fields={fields}
			toBody={(values) => ({ ...values, expectedBalance: order.balance })}
		>
			{t('directPayments.record.action')}
		</FormButton>
	)
}

const Reverse = ({ payment }) => {
	const { t, money, question } = useI18n()
	return (
		<FormButton
			size="small"
			color="error"
			action={{
				path: `/staff/direct-payments/${payment.id}/reverse`,
				doneText: () => t('directPayments.reverse.done'),
			}}
			question={question('directPayments.reverse', { amount: money(payment.amount), reference: payment.reference })}
			fields={{ reason: useReasonField() }}
		>
			{t('directPayments.reverse.action')}
		</FormButton>
	)
}

/** An order's direct payments, with who recorded each. */
export const DirectPayments = ({ order }) => {
	const { t, money, moment } = useI18n()
	const mayReverse = useIsOwner() && !order.closedAs
	const isRefunded = ({ id }) =>
		order.refunds.some((refund) => refund.directPaymentId === id && refund.status === 'sent')
	const columns = {
		date: ({ createdAt, recordedBy }) => (
			<>
				{moment(createdAt)}
				<Caption>{t('directPayments.by', { name: recordedBy })}</Caption>
			</>
		),
		channel: ({ channel, reference }) => <Source operator={channel} reference={reference} />,
		amount: ({ amount }) => money(amount),
		status: ({ reversed, replaced }) => (
			<>
				<Status value={reversed ? 'reversed' : 'recorded'} />
				{replaced && <Caption>{t('directPayments.replaced')}</Caption>}
			</>
		),
		action: mayReverse && ((payment) => !payment.reversed && !isRefunded(payment) && <Reverse payment={payment} />),
	}
	return (
		<Section title={t('directPayments.title')} flush>
			<PagedTable rows={order.directPayments} columns={columns} />
		</Section>
	)
}
