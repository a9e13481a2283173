import { formatPhone } from '@installment-shopping/rules'
import { useI18n } from '../../hooks/useI18n'
import AddressLines from '../../ui/AddressLines'
import Card from '../../ui/atoms/Card'
import Row from '../../ui/atoms/Row'
import Fact from '../../ui/Fact'
import ItemRow from '../../ui/ItemRow'
import Section from '../../ui/Section'

/** The item and the address, as they were when the order was placed. */
const DeliverySection = ({ order }) => {
	const { t, money, moment } = useI18n()
	return (
		<Section title={t('orders.itemAndDelivery')}>
			<Card>
				<ItemRow
					imageUrl={order.productImageUrl}
					name={order.productName}
					detail={`${order.qty} × ${money(order.unitPrice)}`}
				/>
				<Fact label={t('payment.order')} value={order.ref} />
				<Fact label={t('orders.placedOn')} value={moment(order.createdAt)} />
				{order.mode === 'credit' ? <Fact label={t('checkout.downPayment')} value={money(order.downPayment)} /> : null}
			</Card>
			<Card>
				<Row>
					<AddressLines address={order.addressSnapshot} />
				</Row>
				<Fact label={t('orders.phone')} value={formatPhone(order.addressSnapshot.phone)} />
			</Card>
		</Section>
	)
}

export default DeliverySection
