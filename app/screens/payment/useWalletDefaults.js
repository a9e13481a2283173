import { fitsOperator, OPERATORS } from '@installment-shopping/rules'
import { useSelector } from 'react-redux'
import { selectUser } from '../../store/user'

/** The account's own number if it can be a wallet of that operator, and otherwise nothing. */
export const findOwnWallet = (user, operator) =>
	operator in OPERATORS && fitsOperator(user.phone, operator) ? user.phone : ''

/**
 * The wallet form's first values: the preferred operator, else that of the account's number, with that number.
 * A retry names its operator, or 'other', and starts with no number: the device did not keep the one that was typed,
 * and the account's own could be the wrong wallet.
 */
export const useWalletDefaults = (operators, retryOperator) => {
	const user = useSelector(selectUser)
	const offered = operators.map(({ id }) => id)
	if (retryOperator) return { operator: offered.find((id) => id === retryOperator), walletNumber: '' }
	const operator = offered.find((id) => id === user.preferredOperator) ?? offered.find((id) => findOwnWallet(user, id))
	return { operator, walletNumber: findOwnWallet(user, operator) }
}
