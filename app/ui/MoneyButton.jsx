import { useIsOnline } from '../hooks/useIsOnline'
import Button from './atoms/Button'

/** A button that buys or pays, and so is disabled offline. Put an `OfflineNotice` above it. */
const MoneyButton = ({ disabled, ...props }) => <Button disabled={!useIsOnline() || disabled} {...props} />

export default MoneyButton
