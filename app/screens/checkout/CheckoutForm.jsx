import { creditTermsOf } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { useI18n } from '../../hooks/useI18n'
import { useNow } from '../../hooks/useNow'
import { ROUTES } from '../../routes'
import Choices from '../../ui/Choices'
import Notice from '../../ui/Notice'
import Screen from '../../ui/Screen'
import SellerCard from '../../ui/SellerCard'
import WalletFields from '../payment/WalletFields'
import CheckoutFooter from './CheckoutFooter'
import DeliveryAddress from './DeliveryAddress'
import { canTakeUp, countAvailable } from './earlierOrders'
import EarlierPurchase from './EarlierPurchase'
import { pricePurchase } from './purchase'
import QuantityRow from './QuantityRow'
import SummaryCard from './SummaryCard'
import { useCheckout } from './useCheckout'
import { useDeliveryAddress } from './useDeliveryAddress'

const MODES = ['cash', 'credit']

const UnpaidOrderNotice = ({ order, purchase }) => {
	const { t } = useI18n()
	const now = useNow()
	const key = canTakeUp(order, purchase, now) ? 'checkout.reserved' : 'checkout.replaces'
	return <Notice tone="accent" text={t(key, { ref: order.ref })} />
}

/** Reviews a purchase and starts its first payment. */
const CheckoutForm = ({ product, choices, addresses, operators, earlier }) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	const { address, deleted, choose, add: addAddress } = useDeliveryAddress(addresses, choices.addressId)
	const purchase = { product, choices, address }
	const { form, earlierPurchase, buyAnother } = useCheckout({
		purchase,
		earlier,
		operators,
		retryOperator: choices.operator,
	})
	if (earlierPurchase) return <EarlierPurchase purchase={earlierPurchase} onBuyAnother={buyAnother} />

	const isBusy = form.isSubmitting
	const stock = countAvailable(product, earlier.unpaid)
	const editPlan = () => navigation.navigate(ROUTES.SIMULATOR, choices)
	const chooseMode = (mode) => {
		const needsPlan = mode === 'credit' && pricePurchase(product, { ...choices, mode }).problem
		return needsPlan ? editPlan() : navigation.setParams({ mode })
	}
	const chooseQty = choices.mode === 'cash' ? (qty) => navigation.setParams({ qty }) : undefined

	const footer = (
		<CheckoutFooter
			form={form}
			purchase={purchase}
			stock={stock}
			earlier={earlier}
			deleted={deleted}
			onAddAddress={addAddress}
		/>
	)

	return (
		<Screen title={t('checkout.title')} footer={footer}>
			{earlier.unpaid && earlier.isKnown && address && !isBusy ? (
				<UnpaidOrderNotice order={earlier.unpaid} purchase={purchase} />
			) : null}
			<QuantityRow product={product} stock={stock} qty={choices.qty} onChange={chooseQty} disabled={isBusy} />
			{creditTermsOf(product, choices.qty) || choices.mode === 'credit' ? (
				<Choices
					label={t('checkout.mode')}
					options={MODES.map((value) => ({ value, title: t(`checkout.modes.${value}`) }))}
					value={choices.mode}
					onChange={chooseMode}
					disabled={isBusy}
				/>
			) : null}
			<SummaryCard price={pricePurchase(product, choices)} onEditPlan={editPlan} disabled={isBusy} />
			{address ? (
				<DeliveryAddress
					addresses={addresses}
					address={address}
					onChoose={choose}
					onAdd={addAddress}
					disabled={isBusy}
				/>
			) : null}
			<WalletFields form={form} operators={operators} isRetry={Boolean(choices.operator)} />
			<SellerCard />
		</Screen>
	)
}

export default CheckoutForm
