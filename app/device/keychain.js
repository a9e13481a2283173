import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain'

const ENTRY = { service: 'ci.petitapetit.shop.session' }

/** The session token, or null. */
export const readToken = async () => (await getGenericPassword(ENTRY))?.password ?? null

/** Keeps the token on this device only, out of backups. */
export const saveToken = (token) =>
	setGenericPassword('session', token, { ...ENTRY, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY })

/** Forgets the token. */
export const clearToken = () => resetGenericPassword(ENTRY)
