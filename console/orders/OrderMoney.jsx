import { failureText } from '@installment-shopping/rules'
import { useI18n } from '../locales/useI18n.js'
import { AskAgain } from '../money/AskAgain.jsx'
import { Source } from '../money/Source.jsx'
import { Aside } from '../ui/Hint.jsx'
import { OrderLink, orderPathOf } from '../ui/OrderLink.jsx'
import { PagedTable } from '../ui/PagedTable.jsx'
import { RecordTable } from '../ui/RecordTable.jsx'
import { Section } from '../ui/Section.jsx'
import { Status } from '../ui/Status.jsx'
import { Arrears } from './Arrears.jsx'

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
				{failureReason && <Aside>{failureText(failureReason, language)}</Aside>}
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
		sentOn: ({ sentAt }) => sentAt && moment(sentAt),
	}
	return (
		<Section title={t('resources.refunds.name')} flush>
			<PagedTable rows={refunds} columns={columns} />
		</Section>
	)
}

/** The buyer's other credits. The shop sets no limit, so this is all that staff have to judge by. */
export const OtherCredits = ({ credits }) => {
	const { t, money } = useI18n()
	const columns = {
		order: (order) => <OrderLink order={order} />,
		product: ({ productName }) => productName,
		status: ({ creditStatus }) => <Status value={creditStatus} />,
		total: ({ creditTotal }) => money(creditTotal),
		balance: ({ balance }) => money(balance),
		arrears: (order) => <Arrears order={order} />,
	}
	return (
		<Section title={t('orders.otherCredits')} flush>
			<RecordTable rows={credits} columns={columns} linkOf={orderPathOf} empty="orders.noOtherCredits" />
		</Section>
	)
}
