import { isRefusal } from '../../api/client'
import { useWords } from '../../hooks/useWords'
import MoneyButton from '../../ui/MoneyButton'
import Notice from '../../ui/Notice'
import OfflineNotice from '../../ui/OfflineNotice'

/** The Pay button with the amount in it, under the reason why the last tap did not go through. */
const PayFooter = ({ form, amount, disabled }) => {
	const { t } = useWords()
	const isUnsure = form.status && !isRefusal(form.status)
	return (
		<>
			{isUnsure ? <Notice tone="warning" text={t('payment.noAnswer')} /> : <Notice text={form.failure} />}
			<OfflineNotice />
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
