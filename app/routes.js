/** Every screen's name, with the parameters it takes. Parameters reach the address bar, so none is secret. */
export const ROUTES = {
	SIGN_IN: 'SignIn',
	CODE: 'Code', // { phone, resendAt, warning? }
	PROFILE_SETUP: 'ProfileSetup',

	TABS: 'Tabs',
	HOME: 'Home',
	ORDERS: 'Orders',
	CHAT: 'Chat', // { orderRef? }
	NOTIFICATIONS: 'Notifications',

	PRODUCT: 'Product', // { productId }
	SIMULATOR: 'Simulator', // { productId, qty?, frequency?, count?, downPayment? }
	PLAN_SCHEDULE: 'PlanSchedule', // { creditTotal, frequency, count, downPayment }
	CHECKOUT: 'Checkout', // { productId, mode, qty, frequency?, count?, downPayment?, addressId?, operator? }
	PAY: 'Pay', // { orderId, amount?, blank?, operator? }
	PAYMENT: 'Payment', // { paymentId }
	AWAITED_PAYMENT: 'AwaitedPayment', // { orderId }
	RECEIPT: 'Receipt', // { paymentId, isDirect? }
	ORDER: 'Order', // { orderId, paidPaymentId? }
	ORDER_SCHEDULE: 'OrderSchedule', // { orderId }
	ORDER_PAYMENTS: 'OrderPayments', // { orderId }

	SEARCH: 'Search',
	ACCOUNT: 'Account',
	PROFILE: 'Profile',
	NOTIFICATION_SETTINGS: 'NotificationSettings',
	ADDRESSES: 'Addresses',
	ADDRESS_FORM: 'AddressForm', // { addressId? }
}
