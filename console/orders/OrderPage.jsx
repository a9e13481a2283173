import { Alert, Box, Stack, Typography } from '@mui/material'
import { Title } from 'react-admin'
import { useParams } from 'react-router'
import { useReading } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { Loaded } from '../ui/Loaded.jsx'
import { Status } from '../ui/Status.jsx'
import { OrderActions } from './OrderActions.jsx'
import { OrderPayments, OrderRefunds, OtherCredits } from './OrderMoney.jsx'
import { Delivery, Purchase, Standing } from './OrderSummary.jsx'
import { Schedule } from './Schedule.jsx'

const Warnings = ({ order: { buyer, otherCredits, cancelReason } }) => {
	const { t, money, day } = useI18n()
	const arrears = otherCredits.reduce((sum, credit) => sum + credit.arrears, 0)
	return (
		<>
			{cancelReason && <Alert severity="info">{t(`orders.cancelReason.${cancelReason}`)}</Alert>}
			{buyer.eraseBy && <Alert severity="error">{t('orders.accountDeleted', { day: day(buyer.eraseBy) })}</Alert>}
			{arrears > 0 && <Alert severity="warning">{t('orders.lateElsewhere', { amount: money(arrears) })}</Alert>}
		</>
	)
}

const Order = ({ order }) => (
	<Stack spacing={2} sx={{ mt: 2 }}>
		<Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap', alignItems: 'center' }}>
			<Typography variant="h5" component="h1">
				{order.ref}
			</Typography>
			<Status value={order.status} />
			{order.creditStatus && <Status value={order.creditStatus} />}
			<Box sx={{ flex: 1 }} />
			<OrderActions order={order} />
		</Stack>
		<Warnings order={order} />
		<Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: 'repeat(auto-fit, minmax(280px, 1fr))' }}>
			<Purchase order={order} />
			<Standing order={order} />
			<Delivery order={order} />
		</Box>
		<OtherCredits credits={order.otherCredits} />
		{order.refunds.length > 0 && <OrderRefunds refunds={order.refunds} />}
		{order.installments.length > 0 && <Schedule order={order} />}
		<OrderPayments payments={order.payments} />
	</Stack>
)

/** All that staff weigh before they prepare, deliver or cancel an order. */
export const OrderPage = () => (
	<>
		<Title title="columns.order" />
		<Loaded reading={useReading(`/staff/orders/${useParams().id}`)}>
			{(order) => <Order key={order.id} order={order} />}
		</Loaded>
	</>
)
