import { Linking, Platform } from 'react-native'
import { ROUTES } from './routes'

const isTrue = (text) => text === 'true'
const PLAN_NUMBERS = { qty: Number, count: Number, downPayment: Number, creditTotal: Number }

/** Deep links on a phone, and the address bar of the web build, which is served under /app/. */
const linking = {
	prefixes: ['installmentshopping://'],
	// The default gives up after 150 ms, so a slow start would lose the link.
	getInitialURL: () => Linking.getInitialURL(),
	config: {
		path: Platform.select({ web: 'app' }),
		initialRouteName: ROUTES.TABS,
		screens: {
			[ROUTES.TABS]: {
				screens: {
					[ROUTES.HOME]: 'home',
					[ROUTES.ORDERS]: 'orders',
					[ROUTES.CHAT]: 'chat',
					[ROUTES.NOTIFICATIONS]: 'notifications',
				},
			},
			[ROUTES.PRODUCT]: 'products/:productId',
			[ROUTES.SIMULATOR]: { path: 'products/:productId/credit', parse: PLAN_NUMBERS },
			[ROUTES.PLAN_SCHEDULE]: { path: 'schedule', parse: PLAN_NUMBERS },
			[ROUTES.CHECKOUT]: { path: 'products/:productId/checkout', parse: PLAN_NUMBERS },
			[ROUTES.PAY]: { path: 'orders/:orderId/pay', parse: { amount: Number, blank: isTrue } },
			[ROUTES.PAYMENT]: 'payments/:paymentId',
			[ROUTES.AWAITED_PAYMENT]: 'orders/:orderId/payment',
			[ROUTES.RECEIPT]: { path: 'payments/:paymentId/receipt', parse: { isDirect: isTrue } },
			[ROUTES.ORDER]: 'orders/:orderId',
			[ROUTES.ORDER_SCHEDULE]: 'orders/:orderId/schedule',
			[ROUTES.ORDER_PAYMENTS]: 'orders/:orderId/payments',
			[ROUTES.SEARCH]: 'search',
			[ROUTES.ACCOUNT]: 'account',
			[ROUTES.PROFILE]: 'account/profile',
			[ROUTES.NOTIFICATION_SETTINGS]: 'account/notifications',
			[ROUTES.ADDRESSES]: 'addresses',
			[ROUTES.ADDRESS_FORM]: 'address',
		},
	},
}

export default linking
