import { useState } from 'react'

/** `[address, choose]`: the default address, until the buyer chooses another or adds one. */
export const useDeliveryAddress = (addresses) => {
	const [choice, setChoice] = useState({ id: null, among: addresses })
	const added = addresses.find(({ id }) => !choice.among.some((known) => known.id === id))
	const address = added ?? addresses.find(({ id }) => id === choice.id) ?? addresses[0]
	return [address, (id) => setChoice({ id, among: addresses })]
}
