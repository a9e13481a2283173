import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useI18n } from '../../hooks/useI18n'
import { selectUnsentCount } from '../../store/chat'
import { signOut } from '../../store/session'
import Button from '../../ui/atoms/Button'
import ConfirmDialog from '../../ui/ConfirmDialog'

/** Signs out. It asks first only when that would lose something: chat messages that have not left. */
const SignOut = () => {
	const { t } = useI18n()
	const dispatch = useDispatch()
	const count = useSelector(selectUnsentCount)
	const [isAsking, setIsAsking] = useState(false)
	const leave = () => dispatch(signOut())
	return (
		<>
			<Button variant="secondary" title={t('account.signOut')} onPress={count > 0 ? () => setIsAsking(true) : leave} />
			<ConfirmDialog
				visible={isAsking}
				title={t('account.unsent.question')}
				text={count > 0 && t('account.unsent.text', { count })}
				confirm={{ title: t('account.unsent.confirm'), onPress: leave }}
				onDismiss={() => setIsAsking(false)}
			/>
		</>
	)
}

export default SignOut
