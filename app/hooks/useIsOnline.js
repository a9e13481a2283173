import { useSelector } from 'react-redux'
import { selectIsOnline } from '../store/connection'

/** False without a network, and also when the network is up but the server does not answer. */
export const useIsOnline = () => useSelector(selectIsOnline)
