import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useI18n } from './useI18n'

/**
 * Asks before unsaved changes are lost, however the screen is left. Gives the props of that `question`, for a
 * `ConfirmDialog`, and `leave`, which goes back without it.
 */
export const useLeaveGuard = (hasChanges) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	const isDone = useRef(false)
	const [heldAction, setHeldAction] = useState(null)
	usePreventRemove(hasChanges, ({ data: { action } }) =>
		isDone.current ? navigation.dispatch(action) : setHeldAction(action),
	)
	return {
		leave: () => {
			isDone.current = true
			// A slow save may end after the buyer has gone elsewhere.
			if (navigation.isFocused()) navigation.goBack()
		},
		question: {
			visible: heldAction !== null,
			title: t('common.discard.question'),
			confirm: { title: t('common.discard.confirm'), onPress: () => navigation.dispatch(heldAction) },
			dismissTitle: t('common.discard.keep'),
			onDismiss: () => setHeldAction(null),
		},
	}
}
