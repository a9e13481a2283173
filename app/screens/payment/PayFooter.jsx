import { validate, walletSchema } from '@installment-shopping/rules'
import { isRefusal } from '../../api/client'
import { tidyPhoneText } from '../../helpers/phoneText'
import { useIsOnline } from '../../hooks/useIsOnline'
import { useI18n } from '../../hooks/useI18n'
import { useOperatorName } from '../../hooks/useOperatorName'
import Text from '../../ui/atoms/Text'
import MoneyButton from '../../ui/MoneyButton'
import Notice from '../../ui/Notice'
import OfflineNotice from '../../ui/OfflineNotice'

// On a small screen the wallet field is out of sight when Pay is not.
const Source = ({ operator, walletNumber }) => {
	const { t } = useI18n()
	const nameOperator = useOperatorName()
	if (validate(walletSchema, { operator, walletNumber }).problems.length > 0) return null
	return (
		<Text variant="caption" tone="muted" center>
			{t('payment.from', { operator: nameOperator(operator), wallet: tidyPhoneText(walletNumber) })}
		</Text>
	)
}

/** The Pay button with the amount in it, under the reason why the last tap did not go through. */
const PayFooter = ({ form, amount, disabled }) => {
	const { t } = useI18n()
	const isOnline = useIsOnline()
	const isUnsure = form.status && !isRefusal(form.status)
	return (
		<>
			{isUnsure ? <Notice tone="warning" text={t('payment.noAnswer')} /> : <Notice text={form.failure} />}
			{isOnline ? <Source {...form.values} /> : <OfflineNotice />}
			<MoneyButton
				title={amount ? t('payment.payAmount', { amount }) : t('payment.pay')}
				loading={form.isSubmitting}
				disabled={disabled}
				onPress={form.submit}
			/>
		</>
	)
}

export default PayFooter
