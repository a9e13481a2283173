import { formatPhone, totalOf } from '@installment-shopping/rules'
import { Stack, Typography } from '@mui/material'
import { useI18n } from '../locales/useI18n.js'
import { Buyer } from '../ui/Buyer.jsx'
import { Facts } from '../ui/Facts.jsx'
import { Aside } from '../ui/Hint.jsx'
import { Picture } from '../ui/Picture.jsx'
import { Section } from '../ui/Section.jsx'
import { Arrears } from './Arrears.jsx'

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
				<Aside key={position}>
					{moment(at)} · {t(`status.${status}`)}
				</Aside>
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
		arrears: order.arrears > 0 && <Arrears order={order} />,
		nextDue: order.nextDueOn && day(order.nextDueOn),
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
	phone: formatPhone(phone),
	position: lat !== null && lng !== null && `${lat}, ${lng}`,
})

/** Who receives the order, and where. The address goes when the account is erased. */
export const Delivery = ({ order: { buyer, addressSnapshot } }) => (
	<Section title={useI18n().t('orders.delivery')}>
		<Facts facts={{ buyer: <Buyer buyer={buyer} />, ...(addressSnapshot && addressFacts(addressSnapshot)) }} />
	</Section>
)
