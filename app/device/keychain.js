import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain'

const entryOptions = (name) => ({ service: `ci.petitapetit.shop.${name}` })

/** The text kept under a name, or null. */
export const readSecret = async (name) => (await getGenericPassword(entryOptions(name)))?.password ?? null

/** Keeps a text on this device only, out of backups. */
export const saveSecret = (name, text) =>
	setGenericPassword(name, text, { ...entryOptions(name), accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY })

/** Forgets it. */
export const clearSecret = (name) => resetGenericPassword(entryOptions(name))
