import { failureText } from '@installment-shopping/rules'
import { Link } from 'react-admin'
import { useI18n } from '../locales/useI18n.js'
import { AskAgain } from '../money/AskAgain.jsx'
import { Source } from '../money/Source.jsx'
import { Caption } from '../ui/Text.jsx'
import { OrderLink, orderPath } from '../ui/links.jsx'
import { PagedTable } from '../ui/PagedTable.jsx'
import { RecordTable } from '../ui/RecordTable.jsx'
import { Section } from '../ui/Section.jsx'
import { Status } from '../ui/Status.jsx'
import { Arrears, CreditStatus } from './OrderStanding.jsx'

/** Every attempt to pay. A failed one can still be asked about, since a late success counts. */
export const OrderPayments = ({ payments }) => {
	const { t, money, moment, language } = useI18n()
	const columns = {
		date: ({ createdAt }) => moment(createdAt),
		kind: ({ kind }) => t(`payments.kind.${kind}`),
		source: (payment) => <Source {...payment} reference={payment.providerRef} />,
		amount: ({ amount }) => money(amount),
		status: ({ status, failureReason }) => (
			<>
				<Status value={status} />
				{failureReason && <Caption>{failureText(failureReason, language)}</Caption>}
			</>
		),
		action: ({ id, status }) => status !== 'success' && <AskAgain paymentId={id} />,
	}
	return (
		<Section title={t('orders.payments')} flush>
			<PagedTable rows={payments} columns={columns} empty="orders.noPayments" />
		</Section>
	)
}

/** What is going back to the buyer. */
export const OrderRefunds = ({ refunds }) => {
	const { t, money, moment } = useI18n()
	const columns = {
		date: ({ createdAt }) => moment(createdAt),
		reason: ({ reason }) => t(`refunds.reason.${reason}`),
		amount: ({ amount }) => money(amount),
		status: ({ status }) => <Status value={status} />,
		sentOn: ({ sentAt }) => (sentAt ? moment(sentAt) : <Link to="/refunds">{t('orders.seeRefunds')}</Link>),
	}
	return (
		<Section title={t('resources.refunds.name')} flush>
			<PagedTable rows={refunds} columns={columns} />
		</Section>
	)
}

/** The buyer's other credits. Staff weigh them before they prepare an order. */
export const OtherCredits = ({ credits }) => {
	const { t, money } = useI18n()
	const columns = {
		order: (order) => <OrderLink order={order} />,
		product: ({ productName }) => productName,
		status: (order) => <CreditStatus order={order} />,
		total: ({ creditTotal }) => money(creditTotal),
		balance: ({ balance }) => money(balance),
		arrears: (order) => <Arrears order={order} />,
	}
	return (
		<Section title={t('orders.otherCredits')} flush>
			<RecordTable rows={credits} columns={columns} rowPath={orderPath} empty="orders.noOtherCredits" />
		</Section>
	)
}
