import { creditTermsOf, lowestInstallmentOf } from '@installment-shopping/rules'
import { View } from 'react-native'
import { useProduct } from '../../hooks/useRecord'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import Badge from '../../ui/atoms/Badge'
import Card from '../../ui/atoms/Card'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'
import Fact from '../../ui/Fact'
import MoneyButton from '../../ui/MoneyButton'
import OfflineNotice from '../../ui/OfflineNotice'
import Screen from '../../ui/Screen'
import WaitingScreen from '../../ui/WaitingScreen'
import Gallery from './Gallery'

/** A product with both its prices, so that the cost of credit is plain before the buyer chooses. */
const Product = ({ navigation, route }) => {
	const { productId } = route.params
	const { t, money } = useI18n()
	const [product, query] = useProduct(productId)
	if (!product) return <WaitingScreen query={query} />

	const terms = creditTermsOf(product, 1)
	const lowest = lowestInstallmentOf(product)
	const isSoldOut = product.stock === 0

	const footer = (
		<>
			<OfflineNotice />
			{terms ? (
				<MoneyButton
					title={t('product.buyOnCredit')}
					disabled={isSoldOut}
					onPress={() => navigation.navigate(ROUTES.SIMULATOR, { productId })}
				/>
			) : null}
			<MoneyButton
				variant={terms ? 'secondary' : 'primary'}
				title={t('product.buyCash')}
				disabled={isSoldOut}
				onPress={() => navigation.navigate(ROUTES.CHECKOUT, { productId, mode: 'cash', qty: 1 })}
			/>
		</>
	)

	return (
		<Screen footer={footer}>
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
				<Badge
					tone={isSoldOut ? 'danger' : 'success'}
					title={isSoldOut ? t('common.outOfStock') : t('product.inStock', { stock: product.stock })}
				/>
			</Row>
			{terms ? (
				<Card>
					<Fact label={t('product.creditPrice')} value={money(terms.creditTotal)} />
					<Fact label={t('product.minDown')} value={money(terms.minDown)} />
					<Fact
						label={t('product.installments')}
						value={t(`common.from.${lowest.frequency}`, { amount: lowest.amount })}
						tone="accent"
					/>
				</Card>
			) : null}
			{product.description ? <Text>{product.description}</Text> : null}
			<Text tone="muted">{t('product.delivery')}</Text>
		</Screen>
	)
}

export default Product
