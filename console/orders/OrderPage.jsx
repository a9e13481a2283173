import { canTakeDirectPayment } from '@installment-shopping/rules'
import { Alert, Box, Stack, Typography } from '@mui/material'
import { Title } from 'react-admin'
import { useParams } from 'react-router'
import { useShopQuery } from '../api/hooks.js'
import { LogSection } from '../audit/AuditLog.jsx'
import { useI18n } from '../locales/useI18n.js'
import { Loaded } from '../ui/Loaded.jsx'
import { WrappingRow } from '../ui/Section.jsx'
import { Status } from '../ui/Status.jsx'
import { Closings } from './Closings.jsx'
import { DirectPayments, RecordDirectPayment } from './DirectPayments.jsx'
import { BackwardMoves, DeliverySteps } from './OrderActions.jsx'
import { OrderPayments, OrderRefunds, OtherCredits } from './OrderMoney.jsx'
import { CreditStatus } from './OrderStanding.jsx'
import { Delivery, Purchase, Standing } from './OrderSummary.jsx'
import { Schedule } from './Schedule.jsx'

const Warnings = ({ order: { buyer, otherCredits, cancelReason, closedAs } }) => {
	const { t, money, day } = useI18n()
	const arrears = otherCredits.reduce((sum, credit) => sum + credit.arrears, 0)
	return (
		<>
			{cancelReason && <Alert severity="info">{t(`orders.cancelReason.${cancelReason}`)}</Alert>}
			{closedAs && <Alert severity="info">{t(`orders.closedAs.${closedAs}`)}</Alert>}
			{buyer.eraseBy && <Alert severity="error">{t('orders.accountDeleted', { day: day(buyer.eraseBy) })}</Alert>}
			{arrears > 0 && <Alert severity="warning">{t('orders.lateElsewhere', { amount: money(arrears) })}</Alert>}
		</>
	)
}

const Order = ({ order }) => (
	<Stack spacing={2} sx={{ mt: 2 }}>
		{/* On a phone the statuses have their own line, so that a longer one never moves the buttons below. */}
		<WrappingRow>
			<Typography variant="h5" component="h1" sx={{ width: { xs: '100%', sm: 'auto' } }}>
				{order.ref}
			</Typography>
			<Status value={order.status} />
			<CreditStatus order={order} />
		</WrappingRow>
		<WrappingRow>
			<DeliverySteps order={order} />
			{canTakeDirectPayment(order) && <RecordDirectPayment order={order} />}
			<BackwardMoves order={order} />
			<Closings order={order} />
		</WrappingRow>
		<Warnings order={order} />
		<Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: 'repeat(auto-fit, minmax(280px, 1fr))' }}>
			<Purchase order={order} />
			<Standing order={order} />
			<Delivery order={order} />
		</Box>
		<OtherCredits credits={order.otherCredits} />
		{order.refunds.length > 0 && <OrderRefunds refunds={order.refunds} />}
		{order.installments.length > 0 && <Schedule order={order} />}
		{order.directPayments.length > 0 && <DirectPayments order={order} />}
		<OrderPayments payments={order.payments} />
		<LogSection title="orders.log" filter={{ orderId: order.id }} />
		<LogSection title="buyer.log" filter={{ buyerId: order.buyer.id }} />
	</Stack>
)

/** All that staff weigh before they prepare, deliver or cancel an order. */
export const OrderPage = () => (
	<>
		<Title title="columns.order" />
		<Loaded query={useShopQuery(`/staff/orders/${useParams().id}`)}>
			{(order) => <Order key={order.id} order={order} />}
		</Loaded>
	</>
)
