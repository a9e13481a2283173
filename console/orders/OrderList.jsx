import { ORDER_STATUSES, totalOf } from '@installment-shopping/rules'
import { Box } from '@mui/material'
import { BooleanInput, SelectInput, TextInput } from 'react-admin'
import { useI18n } from '../locales/useI18n.js'
import { Buyer } from '../ui/Buyer.jsx'
import { CursorList } from '../ui/CursorList.jsx'
import { Aside } from '../ui/Hint.jsx'
import { OrderLink, orderPathOf } from '../ui/OrderLink.jsx'
import { Status } from '../ui/Status.jsx'
import { Arrears } from './Arrears.jsx'

const STATUS_CHOICES = ORDER_STATUSES.map((id) => ({ id, name: `status.${id}` }))

const FILTERS = [
	<TextInput key="q" source="q" label="orders.search" resettable alwaysOn sx={{ minWidth: 260 }} />,
	<SelectInput
		key="status"
		source="status"
		label="columns.status"
		choices={STATUS_CHOICES}
		emptyText="common.all"
		alwaysOn
	/>,
	<BooleanInput key="late" source="late" label="orders.lateOnly" alwaysOn sx={{ ml: 1, mb: 0.5 }} />,
]

/** Orders, newest first, by reference, phone, status or lateness. */
export const OrderList = () => {
	const { t, money, moment } = useI18n()
	const columns = {
		order: (order) => (
			<>
				<OrderLink order={order} />
				<Aside>{moment(order.createdAt)}</Aside>
			</>
		),
		buyer: ({ buyer }) => <Buyer buyer={buyer} />,
		product: ({ qty, productName, mode }) => (
			<>
				<Box sx={{ minWidth: 120 }}>
					{qty} × {productName}
				</Box>
				<Aside>{t(`orders.mode.${mode}`)}</Aside>
			</>
		),
		status: ({ status }) => <Status value={status} />,
		total: (order) => money(totalOf(order)),
		balance: ({ balance }) => money(balance),
		arrears: (order) => <Arrears order={order} />,
	}
	return <CursorList filters={FILTERS} columns={columns} linkOf={orderPathOf} empty="orders.empty" />
}
