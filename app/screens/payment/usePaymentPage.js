import { Linking } from 'react-native'
import { toast } from 'sonner-native'
import { useI18n } from '../../hooks/useI18n'
import { useShare } from '../../hooks/useShare'

/** Opens the operator's page outside the app, or shares its link with whoever pays. */
export const usePaymentPage = ({ payment: { actionUrl, amount }, operator }) => {
	const { t } = useI18n()
	const shareText = useShare()
	const open = () => Linking.openURL(actionUrl).catch(() => toast.error(t('payment.page.cannotOpen')))
	const share = () => shareText(t('payment.page.message', { amount, operator, url: actionUrl }))
	return { open, share }
}
