import { OPERATORS } from '@installment-shopping/rules'
import { paymentsApi } from '../api/paymentsApi'

const ANY_CACHED_COPY = { refetchOnMountOrArgChange: false, refetchOnFocus: false, refetchOnReconnect: false }

/** Gives a function from an operator's id to its name. The server may have operators that are newer than this app. */
export const useOperatorName = () => {
	const { data: operators } = paymentsApi.useOperatorsQuery(undefined, ANY_CACHED_COPY)
	return (id) => operators?.find((operator) => operator.id === id)?.name ?? OPERATORS[id]?.name ?? id
}
