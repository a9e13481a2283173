import { HOUR, SECOND } from '@installment-shopping/rules'
import { baseApi, KEPT } from './baseApi'

/** The seller's details and the oldest app version that the server accepts. They stay on the device. */
export const shopApi = baseApi.injectEndpoints({
	endpoints: (build) => ({ shop: build.query({ ...KEPT, query: () => '/shop' }) }),
})

// The details rarely change, so opening a screen reads them at most once an hour.
const OPTIONS = { refetchOnMountOrArgChange: HOUR / SECOND, refetchOnFocus: false, refetchOnReconnect: false }

/** `{ sellerName, sellerPhone, sellerAddress, minAppVersion }`. Any field may be empty, also before the first read. */
export const useShop = () => shopApi.useShopQuery(undefined, OPTIONS).data ?? {}
