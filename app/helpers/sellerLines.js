import { formatPhone } from '@installment-shopping/rules'

/** The seller, as the last lines of a shared text. A shop that has set no name goes by the app's. */
export const listSellerLines = ({ sellerName, sellerAddress, sellerPhone }, t) =>
	[sellerName || t('common.appName'), sellerAddress, sellerPhone && formatPhone(sellerPhone)].filter(Boolean)
