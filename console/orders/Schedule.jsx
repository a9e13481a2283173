import { paidCountOf } from '@installment-shopping/rules'
import { useI18n } from '../locales/useI18n.js'
import { PagedTable } from '../ui/PagedTable.jsx'
import { Section } from '../ui/Section.jsx'
import { Status } from '../ui/Status.jsx'

/** The installments, opened at the oldest unpaid one, since a plan can have 730. */
export const Schedule = ({ order }) => {
	const { t, money, day } = useI18n()
	const paid = paidCountOf(order)
	const columns = {
		number: ({ index }) => index,
		dueDate: ({ dueDate }) => (dueDate ? day(dueDate) : t('orders.undated')),
		amount: ({ amount }) => money(amount),
		paid: ({ paidAmount }) => money(paidAmount),
		// Nothing is upcoming on a closed order.
		status: ({ status }) => <Status value={status === 'paid' ? status : (order.closedAs ?? status)} />,
	}
	return (
		<Section title={t('orders.schedule', { paid, count: order.count })} flush>
			<PagedTable rows={order.installments} columns={columns} startAt={Math.min(paid, order.count - 1)} />
		</Section>
	)
}
