import { creditTermsOf } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import Button from '../../ui/atoms/Button'
import Choices from '../../ui/Choices'
import Notice from '../../ui/Notice'
import Screen from '../../ui/Screen'
import PayFooter from '../payment/PayFooter'
import WalletFields from '../payment/WalletFields'
import DeliveryAddress from './DeliveryAddress'
import CheckoutNotices from './CheckoutNotices'
import { priceOf } from './purchase'
import QuantityRow from './QuantityRow'
import SummaryCard from './SummaryCard'
import { useCheckout } from './useCheckout'
import { useDeliveryAddress } from './useDeliveryAddress'

/** Reviews a purchase and starts its first payment. Once an order may exist, only the wallet can still be changed. */
const CheckoutForm = ({ addresses, operators, ...chosen }) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	const [firstSeen] = useState(chosen.product)
	const [chosenAddress, chooseAddress] = useDeliveryAddress(addresses)
	const { form, purchase, held, unpaidOrder } = useCheckout({ ...chosen, address: chosenAddress }, operators)
	const { product, choices, address } = purchase
	const price = priceOf(product, choices)
	const isHeld = Boolean(held)

	const addAddress = () => navigation.navigate(ROUTES.ADDRESS_FORM)
	const editPlan = () => navigation.navigate(ROUTES.SIMULATOR, choices)
	const chooseMode = (mode) =>
		priceOf(product, { ...choices, mode }).problem ? editPlan() : navigation.setParams({ mode })
	const chooseQty = choices.mode === 'cash' && !isHeld ? (qty) => navigation.setParams({ qty }) : undefined

	const footer = address ? (
		<PayFooter form={form} amount={price.dueNow} disabled={Boolean(price.problem) || product.stock < choices.qty} />
	) : (
		<Button title={t('checkout.addAddress')} onPress={addAddress} />
	)

	return (
		<Screen title={t('checkout.title')} footer={footer}>
			{isHeld ? (
				<Notice
					tone="accent"
					text={held.order && !form.isSubmitting && t('checkout.reserved', { ref: held.order.ref })}
				/>
			) : (
				<CheckoutNotices product={product} firstSeen={firstSeen} choices={choices} unpaidOrder={unpaidOrder} />
			)}
			<QuantityRow product={product} qty={choices.qty} onChange={chooseQty} />
			{creditTermsOf(product, choices.qty) || choices.mode === 'credit' ? (
				<Choices
					label={t('checkout.mode')}
					options={['cash', 'credit'].map((value) => ({ value, title: t(`checkout.modes.${value}`) }))}
					value={choices.mode}
					onChange={chooseMode}
					disabled={isHeld}
				/>
			) : null}
			<SummaryCard price={price} onEditPlan={isHeld ? undefined : editPlan} />
			{address ? (
				<DeliveryAddress
					addresses={addresses}
					address={address}
					onChoose={chooseAddress}
					onAdd={addAddress}
					disabled={isHeld}
				/>
			) : null}
			<WalletFields form={form} operators={operators} />
		</Screen>
	)
}

export default CheckoutForm
