import { fitsOperator, OPERATORS } from '@installment-shopping/rules'
import { useSelector } from 'react-redux'
import { selectUser } from '../../store/user'

/** The account's own number where it can be a wallet of that operator, and otherwise nothing. */
export const ownWalletOf = (user, operator) => (operator && fitsOperator(user.phone, operator) ? user.phone : '')

/**
 * The wallet form's first values: the `wished` operator, else the preferred one, else that of the account's number.
 * Wishing for 'other' leaves the choice to the buyer.
 */
export const useWalletDefaults = (operators, wished) => {
	const user = useSelector(selectUser)
	const offered = operators.map(({ id }) => id)
	const candidates = [wished, user.preferredOperator, ...Object.keys(OPERATORS).filter((id) => ownWalletOf(user, id))]
	const operator = wished === 'other' ? undefined : candidates.find((id) => offered.includes(id))
	return { operator, walletNumber: ownWalletOf(user, operator) }
}
