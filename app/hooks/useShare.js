import { toast } from 'sonner-native'
import { shareText } from '../device/share'
import { useI18n } from './useI18n'

/** Gives `share(text)`, which opens the system's share sheet. Where there is none, it says that the text was copied. */
export const useShare = () => {
	const { t } = useI18n()
	return (text) =>
		shareText(text).then(
			({ wasCopied }) => wasCopied && toast.success(t('common.share.copied')),
			() => toast.error(t('common.share.failed')),
		)
}
