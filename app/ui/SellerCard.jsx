import { formatPhone } from '@installment-shopping/rules'
import { Linking } from 'react-native'
import { useShop } from '../api/sellerApi'
import { useI18n } from '../hooks/useI18n'
import Card from './atoms/Card'
import Text from './atoms/Text'
import LinkRow from './LinkRow'

const formatOnOneLine = (phone) => formatPhone(phone).replaceAll(' ', '\u00a0')

/** Who sells, and a link that calls them, which works with no data. Draws nothing until the owner fills these in. */
const SellerCard = () => {
	const { t } = useI18n()
	const { sellerName, sellerPhone, sellerAddress } = useShop()
	if (!sellerName && !sellerPhone && !sellerAddress) return null
	// A tablet has no dialler. The number stays on screen, so the failure needs no message.
	const call = () => Linking.openURL(`tel:${sellerPhone}`).catch(() => {})
	return (
		<Card>
			<Text variant="strong">{t('common.seller.soldBy', { name: sellerName || t('common.appName') })}</Text>
			{sellerAddress ? <Text tone="muted">{sellerAddress}</Text> : null}
			{sellerPhone ? (
				<LinkRow icon="phone" title={t('common.seller.call', { phone: formatOnOneLine(sellerPhone) })} onPress={call} />
			) : null}
		</Card>
	)
}

export default SellerCard
