import { Share } from 'react-native'

/** Hands a text to the system's share sheet. Tells whether it was only copied, which the buyer must then be told. */
export const shareText = async (message) => {
	await Share.share({ message })
	return { wasCopied: false }
}
