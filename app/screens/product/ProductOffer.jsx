import { creditTermsOf, findFirstPaymentProblem, lowestInstallmentOf } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import Badge from '../../ui/atoms/Badge'
import Card from '../../ui/atoms/Card'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'
import Fact from '../../ui/Fact'
import MoneyButton from '../../ui/MoneyButton'
import Notice from '../../ui/Notice'
import OfflineNotice from '../../ui/OfflineNotice'
import Screen from '../../ui/Screen'
import CreditLimitNotice from '../checkout/CreditLimitNotice'
import { countAvailable } from '../checkout/earlierOrders'
import OwnOrderNotice from '../checkout/OwnOrderNotice'
import { useCreditLimit } from '../checkout/useCreditLimit'
import Gallery from './Gallery'

const StockBadge = ({ stock, available }) => {
	const { t } = useI18n()
	if (stock > 0) return <Badge tone="success" title={t('product.inStock', { stock })} />
	if (available > 0) return <Badge tone="accent" title={t('product.reservedForYou')} />
	return <Badge tone="danger" title={t('common.outOfStock')} />
}

const CreditTerms = ({ product, terms }) => {
	const { t, money } = useI18n()
	const { frequency, amount } = lowestInstallmentOf(product)
	return (
		<Card>
			<Fact label={t('product.creditPrice')} value={money(terms.creditTotal)} />
			<Fact label={t('product.minDown')} value={money(terms.minDown)} />
			<Fact label={t('product.installments')} value={t(`common.from.${frequency}`, { amount })} tone="accent" />
		</Card>
	)
}

/** A product with both its prices, so that the cost of credit is plain before the buyer chooses. */
const ProductOffer = ({ product, earlier }) => {
	const { t, money } = useI18n()
	const navigation = useNavigation()
	const checkCredit = useCreditLimit(earlier.unpaid)
	const productId = product.id
	const available = countAvailable(product, earlier.unpaid)
	const terms = creditTermsOf(product, 1)
	const lowestQuote = terms && { ...terms, downPayment: terms.minDown }

	const cashLimit = findFirstPaymentProblem({ cashTotal: product.cashPrice })
	const canPayDown = Boolean(terms) && !findFirstPaymentProblem(lowestQuote)
	const creditProblem = canPayDown && available > 0 ? checkCredit(lowestQuote) : null
	// A higher down payment may still fit. The simulator stays open in any case, to compare prices.
	const isCreditFirst = canPayDown && (!creditProblem || Boolean(creditProblem.downPayment))
	const openSimulator = (wish) => navigation.navigate(ROUTES.SIMULATOR, { productId, ...wish })

	const footer = (
		<>
			<OfflineNotice />
			{terms ? (
				<MoneyButton
					variant={isCreditFirst ? 'primary' : 'secondary'}
					title={t('product.buyOnCredit')}
					disabled={available === 0 || !canPayDown}
					onPress={() => openSimulator()}
				/>
			) : null}
			<MoneyButton
				variant={isCreditFirst ? 'secondary' : 'primary'}
				title={t('product.buyCash')}
				disabled={available === 0 || Boolean(cashLimit)}
				onPress={() => navigation.navigate(ROUTES.CHECKOUT, { productId, mode: 'cash', qty: 1 })}
			/>
		</>
	)

	return (
		<Screen footer={footer}>
			<OwnOrderNotice earlier={earlier} canCheckOut />
			<CreditLimitNotice
				problem={creditProblem}
				onChooseDownPayment={(downPayment) => openSimulator({ downPayment })}
			/>
			<Notice tone="warning" text={cashLimit && t(canPayDown ? 'product.creditOnly' : 'product.tooDear', cashLimit)} />
			<Gallery urls={product.imageUrls} />
			<Text role="heading" variant="title">
				{product.name}
			</Text>
			<Row spread>
				<View accessible>
					<Text variant="caption" tone="muted">
						{t('product.cashPrice')}
					</Text>
					<Text variant="headline">{money(product.cashPrice)}</Text>
				</View>
				<StockBadge stock={product.stock} available={available} />
			</Row>
			{terms ? <CreditTerms product={product} terms={terms} /> : null}
			{product.description ? <Text>{product.description}</Text> : null}
			<Text tone="muted">{t('product.delivery')}</Text>
		</Screen>
	)
}

export default ProductOffer
