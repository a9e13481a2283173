import { totalOf } from '@installment-shopping/rules'
import { Button, Stack, Typography } from '@mui/material'
import { Link } from 'react-router'
import { BuyerActions, BuyerCredit } from '../buyers/BuyerCredit.jsx'
import { useI18n } from '../locales/useI18n.js'
import { Buyer } from '../ui/Buyer.jsx'
import { Facts } from '../ui/Facts.jsx'
import { Caption } from '../ui/Text.jsx'
import { Picture } from '../ui/Picture.jsx'
import { chatPath, ordersPath, PhoneLink } from '../ui/links.jsx'
import { Section, WrappingRow } from '../ui/Section.jsx'
import { Arrears } from './OrderStanding.jsx'

/** What was bought, and each step since. */
export const Purchase = ({ order }) => {
	const { t, moment } = useI18n()
	return (
		<Section title={t('columns.product')}>
			<Stack direction="row" spacing={1.5} sx={{ mb: 1.5, alignItems: 'center' }}>
				<Picture url={order.productImageUrl} size={64} />
				<Typography>
					{order.qty} × {order.productName}
				</Typography>
			</Stack>
			{order.timeline.map(({ status, at }, position) => (
				<Caption key={position}>
					{moment(at)} · {t(`status.${status}`)}
				</Caption>
			))}
		</Section>
	)
}

/** The order's terms, and where its money stands. */
export const Standing = ({ order }) => {
	const { t, money, day } = useI18n()
	const isCredit = order.mode === 'credit'
	const facts = {
		total: money(totalOf(order)),
		price: isCredit && money(order.cashTotal),
		downPayment: isCredit && money(order.downPayment),
		plan: isCredit && t(`plan.${order.frequency}`, { smart_count: order.count }),
		paid: money(order.paidTotal),
		writtenOff: order.writtenOff > 0 && money(order.writtenOff),
		balance: <strong>{money(order.balance)}</strong>,
		dueNow: order.dueNow > 0 && money(order.dueNow),
		arrears: order.arrears > 0 && <Arrears order={order} />,
		nextDue: order.arrears === 0 && order.nextDueOn && day(order.nextDueOn),
		lastDue: order.balance > 0 && order.lastDueOn && day(order.lastDueOn),
	}
	return (
		<Section title={t(`orders.mode.${order.mode}`)}>
			<Facts facts={facts} />
		</Section>
	)
}

const addressFacts = ({ label, city, commune, landmark, phone, lat, lng }) => ({
	address: `${label} · ${commune}, ${city}`,
	landmark,
	phone: <PhoneLink phone={phone} />,
	position: lat !== null && lng !== null && `${lat}, ${lng}`,
})

/** Who receives the order, and where. The address goes when the account is erased. */
export const Delivery = ({ order: { buyer, buyerName, addressSnapshot } }) => {
	const { t } = useI18n()
	const facts = {
		buyer: <Buyer buyer={buyer} orderedAs={buyerName} />,
		credits: !buyer.erasedAt && <BuyerCredit buyer={buyer} />,
		...(addressSnapshot && addressFacts(addressSnapshot)),
	}
	return (
		<Section title={t('orders.delivery')}>
			<Facts facts={facts} />
			<WrappingRow sx={{ mt: 1.5 }}>
				{!buyer.eraseBy && !buyer.erasedAt && (
					<Button size="small" variant="outlined" component={Link} to={chatPath(buyer)}>
						{t('buyer.write')}
					</Button>
				)}
				<Button size="small" variant="outlined" component={Link} to={ordersPath({ buyerId: buyer.id })}>
					{t('buyer.orders')}
				</Button>
				<BuyerActions buyer={buyer} />
			</WrappingRow>
		</Section>
	)
}
