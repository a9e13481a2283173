import { ROUTES } from '../../routes'

/** The target of a reply from support. */
export const CHAT_TARGET = { tab: ROUTES.CHAT }

/** What a notification opens: `{ orderId }`, `{ productId }` or `{ tab }`. An alert carries it as its data. */
export const findTarget = ({ orderId, productId, tag }) => {
	if (orderId) return { orderId }
	if (productId) return { productId }
	return tag?.startsWith('chat:') ? CHAT_TARGET : { tab: ROUTES.NOTIFICATIONS }
}

/** Goes there, from any screen. */
export const openTarget = (navigation, { orderId, productId, tab = ROUTES.NOTIFICATIONS }) => {
	if (orderId) navigation.navigate(ROUTES.ORDER, { orderId })
	else if (productId) navigation.navigate(ROUTES.PRODUCT, { productId })
	else navigation.navigate(ROUTES.TABS, { screen: tab }, { pop: true })
}
