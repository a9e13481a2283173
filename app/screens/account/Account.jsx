import { useDispatch } from 'react-redux'
import { useWords } from '../../hooks/useWords'
import { signOut } from '../../store/session'
import Button from '../../ui/atoms/Button'
import Screen from '../../ui/Screen'

/** The buyer's account. */
const Account = () => {
	const { t } = useWords()
	const dispatch = useDispatch()
	return (
		<Screen title={t('account.title')}>
			<Button variant="secondary" title={t('account.signOut')} onPress={() => dispatch(signOut())} />
		</Screen>
	)
}

export default Account
