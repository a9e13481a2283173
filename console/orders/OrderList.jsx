import { ORDER_STATUSES, totalOf } from '@installment-shopping/rules'
import { Box, Chip } from '@mui/material'
import { BooleanInput, SelectInput, TextInput, useListContext } from 'react-admin'
import { useI18n } from '../locales/useI18n.js'
import { Buyer } from '../ui/Buyer.jsx'
import { CursorList } from '../ui/CursorList.jsx'
import { OrderLink, orderPath } from '../ui/links.jsx'
import { Status } from '../ui/Status.jsx'
import { Alarming, Caption } from '../ui/Text.jsx'
import { Arrears } from './OrderStanding.jsx'

const STATUS_CHOICES = ORDER_STATUSES.map((id) => ({ id, name: `status.${id}` }))

const FILTERS = [
	<TextInput key="q" source="q" label="orders.search" resettable alwaysOn sx={{ minWidth: { xs: 260, sm: 340 } }} />,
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

const describeFilters = (filters, { t, day }) => {
	const { owing, due, minDaysLate, maxDaysLate, paidFrom, paidTo, channel, direct, recordedBy, buyerId } = filters
	const band = { minDays: minDaysLate, maxDays: maxDaysLate }
	return [
		owing && t('orders.filter.owing'),
		due && t('orders.filter.due'),
		minDaysLate && t('orders.filter.late', { band: t(maxDaysLate ? 'book.band' : 'book.lastBand', band) }),
		paidFrom &&
			t(paidFrom === paidTo ? 'orders.filter.paidOn' : 'orders.filter.paid', { from: day(paidFrom), to: day(paidTo) }),
		channel && t(`columns.channels.${channel}`),
		direct === false && t('orders.filter.inApp'),
		recordedBy && t('directPayments.by', { name: recordedBy }),
		buyerId && t('orders.filter.buyer'),
	].filter(Boolean)
}

/** The filters that a link from another page set. They have no field, so a chip names them and removes them. */
const LinkedFilters = () => {
	const i18n = useI18n()
	const { filterValues, setFilters } = useListContext()
	const { q, status, late } = filterValues
	const label = describeFilters(filterValues, i18n).join(' · ')
	const remove = () => setFilters({ q, status, late })
	const wrapping = { m: 2, mb: 1, py: 0.75, height: 'auto', '& .MuiChip-label': { whiteSpace: 'normal' } }
	return (
		label && <Chip label={label} color="primary" variant="outlined" onClick={remove} onDelete={remove} sx={wrapping} />
	)
}

/** Orders, newest first. Late or owing ones come longest late first. */
export const OrderList = () => {
	const { t, money, moment } = useI18n()
	const columns = {
		order: (order) => (
			<>
				<OrderLink order={order} />
				<Caption>{moment(order.createdAt)}</Caption>
			</>
		),
		buyer: ({ buyer, buyerName, addressSnapshot, lateElsewhere }) => (
			<>
				<Buyer buyer={buyer} orderedAs={buyerName} />
				<Caption>{addressSnapshot?.commune}</Caption>
				{lateElsewhere && <Alarming>{t('orders.lateElsewhereFlag')}</Alarming>}
			</>
		),
		product: ({ qty, productName, mode }) => (
			<>
				<Box sx={{ minWidth: 120 }}>
					{qty} × {productName}
				</Box>
				<Caption>{t(`orders.mode.${mode}`)}</Caption>
			</>
		),
		status: ({ status, closedAs }) => <Status value={closedAs && status === 'delivered' ? closedAs : status} />,
		total: (order) => money(totalOf(order)),
		balance: ({ balance, dueNow }) => (
			<>
				{money(balance)}
				{dueNow > 0 && <Caption>{t('orders.dueNow', { amount: money(dueNow) })}</Caption>}
			</>
		),
		arrears: (order) => <Arrears order={order} />,
	}
	return (
		<CursorList
			filters={FILTERS}
			header={<LinkedFilters />}
			columns={columns}
			rowPath={orderPath}
			empty="orders.empty"
		/>
	)
}
