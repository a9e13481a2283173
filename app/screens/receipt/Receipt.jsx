import { formatTime } from '@installment-shopping/rules'
import { StyleSheet, View } from 'react-native'
import { useReceiptQuery } from '../../api/paymentsApi'
import { useShop } from '../../api/sellerApi'
import { listSellerLines } from '../../helpers/sellerLines'
import { useI18n } from '../../hooks/useI18n'
import { useOperatorName } from '../../hooks/useOperatorName'
import { useShare } from '../../hooks/useShare'
import { SPACE } from '../../theme'
import Button from '../../ui/atoms/Button'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import Divider from '../../ui/Divider'
import Fact from '../../ui/Fact'
import HeroAmount from '../../ui/HeroAmount'
import Notice from '../../ui/Notice'
import Screen from '../../ui/Screen'
import SellerCard from '../../ui/SellerCard'
import WaitingScreen from '../../ui/WaitingScreen'
import SuccessMark from '../payment/SuccessMark'
import { listReceiptFacts } from './receiptFacts'

const Facts = ({ facts }) => facts.map((fact) => <Fact key={fact.label} {...fact} />)

/** The proof of one payment. It is read from the server each time, and never kept on the device. */
const Receipt = ({ route: { params } }) => {
	const i18n = useI18n()
	const { t, money } = i18n
	const nameOperator = useOperatorName()
	const shop = useShop()
	const share = useShare()
	const query = useReceiptQuery({ id: params.paymentId, isDirect: Boolean(params.isDirect) })
	const receipt = query.currentData
	if (!receipt) return <WaitingScreen title={t('receipt.title')} query={query} />

	const { purchase, balance, source } = listReceiptFacts(receipt, i18n, nameOperator)
	const moment = { day: receipt.paidAt, time: formatTime(receipt.paidAt) }
	const when = t(receipt.reversed ? 'receipt.recordedAt' : 'receipt.receivedAt', moment)
	const reversal = receipt.reversed && t(receipt.replaced ? 'receipt.replaced' : 'receipt.reversed')
	const shareReceipt = () => {
		const facts = [...purchase, ...balance, ...source].map((fact) => t('common.fact', fact))
		const heading = t('common.fact', { label: t('receipt.title'), value: money(receipt.amount) })
		return share([reversal, heading, when, ...facts, ...listSellerLines(shop, t)].filter(Boolean).join('\n'))
	}

	return (
		<Screen
			title={t('receipt.title')}
			footer={<Button icon="share-nodes" title={t('receipt.share')} onPress={shareReceipt} />}
		>
			<Notice text={reversal} />
			<View style={styles.hero}>
				{reversal ? null : <SuccessMark size={52} />}
				<HeroAmount value={receipt.amount} muted={receipt.reversed} center />
				<Text tone="muted" center>
					{when}
				</Text>
			</View>
			<Card>
				<Facts facts={purchase} />
				<Divider />
				<Facts facts={balance} />
			</Card>
			<Card>
				<Facts facts={source} />
			</Card>
			<SellerCard />
		</Screen>
	)
}

const styles = StyleSheet.create({ hero: { gap: SPACE.xs } })

export default Receipt
