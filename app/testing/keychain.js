/** What the system's keychain holds, by service. While `isBroken` is set on it, reads fail. */
export const keychain = new Map()

/** The calls of react-native-keychain that the app makes. */
export const nativeKeychain = {
	ACCESSIBLE: {},
	getGenericPassword: jest.fn(async ({ service }) => {
		if (keychain.isBroken) throw new Error('Keystore operation failed')
		return keychain.get(service) ?? false
	}),
	setGenericPassword: async (username, password, { service }) => keychain.set(service, { username, password }),
	resetGenericPassword: async ({ service }) => keychain.delete(service),
}
