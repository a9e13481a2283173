import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { ROUTES } from '../../routes'

/**
 * The address to deliver to: the wished one or the default, until the buyer calls `choose`, or `add` and saves a new
 * one. If it is deleted meanwhile, the default takes its place and `deleted` is the lost one.
 */
export const useDeliveryAddress = (addresses, wishedId) => {
	const navigation = useNavigation()
	const findById = (id) => addresses.find((address) => address.id === id)
	const [choice, setChoice] = useState({ address: findById(wishedId) ?? addresses[0] })
	const choose = (address) => setChoice({ address })
	const add = () => {
		setChoice({ ...choice, idsBeforeAdding: addresses.map(({ id }) => id) })
		navigation.navigate(ROUTES.ADDRESS_FORM)
	}

	const added = choice.idsBeforeAdding && addresses.find(({ id }) => !choice.idsBeforeAdding.includes(id))
	if (added) choose(added)

	const chosen = added ?? findById(choice.address?.id)
	return { address: chosen ?? addresses[0], deleted: chosen ? undefined : choice.address, choose, add }
}
