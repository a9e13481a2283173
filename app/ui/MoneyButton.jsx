import { useNeedsUpdate } from '../api/sellerApi'
import { useIsOnline } from '../hooks/useIsOnline'
import Button from './atoms/Button'

/** A button that buys or pays. It is disabled offline and in an outdated app, so put an `OfflineNotice` above it. */
const MoneyButton = ({ disabled, ...props }) => {
	const isOnline = useIsOnline()
	const needsUpdate = useNeedsUpdate()
	return <Button disabled={!isOnline || needsUpdate || disabled} {...props} />
}

export default MoneyButton
