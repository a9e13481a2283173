import { HOUR, SECOND } from '@installment-shopping/rules'
import config from '../config'
import { baseApi, KEPT } from './baseApi'

/** The seller's details and the oldest app version that the server accepts. They stay on the device. */
export const sellerApi = baseApi.injectEndpoints({
	endpoints: (build) => ({ shop: build.query({ ...KEPT, query: () => '/shop' }) }),
})

// The details rarely change, so opening a screen reads them at most once an hour.
const OPTIONS = { refetchOnMountOrArgChange: HOUR / SECOND, refetchOnFocus: false, refetchOnReconnect: false }

/** `{ sellerName, sellerPhone, sellerAddress, minAppVersion }`. Any field may be empty, also before the first read. */
export const useShop = () => sellerApi.useShopQuery(undefined, OPTIONS).data ?? {}

// Part by part, because 0.10.0 is newer than 0.9.0.
const isOlder = (version, other) => {
	const otherParts = other.split('.')
	const differences = version.split('.').map((part, position) => part - otherParts[position])
	return differences.find((difference) => difference !== 0) < 0
}

/** Whether this version is below the shop's minimum. With `refresh`, the minimum is read again at once. */
export const useNeedsUpdate = ({ refresh = false } = {}) => {
	const { data } = sellerApi.useShopQuery(undefined, refresh ? { refetchOnFocus: false } : OPTIONS)
	return Boolean(data?.minAppVersion) && isOlder(config.version, data.minAppVersion)
}
