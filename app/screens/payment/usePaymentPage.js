import { Linking } from 'react-native'
import { toast } from 'sonner-native'
import { shareText } from '../../device/share'
import { useI18n } from '../../hooks/useI18n'

/** Opens the operator's page outside the app, or shares its link with whoever pays. */
export const usePaymentPage = ({ payment: { actionUrl, amount }, operator }) => {
	const { t } = useI18n()
	const open = () => Linking.openURL(actionUrl).catch(() => toast.error(t('payment.page.cannotOpen')))
	const share = () =>
		shareText(t('payment.page.message', { amount, operator, url: actionUrl })).then(
			({ wasCopied }) => wasCopied && toast.success(t('payment.page.copied')),
			() => toast.error(t('payment.page.cannotShare')),
		)
	return { open, share }
}
