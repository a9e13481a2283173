/** What the system's keychain holds, by service. */
export const keychain = new Map()

/** The calls of react-native-keychain that the app makes. */
export const nativeKeychain = {
	ACCESSIBLE: {},
	getGenericPassword: async ({ service }) => keychain.get(service) ?? false,
	setGenericPassword: async (username, password, { service }) => keychain.set(service, { username, password }),
	resetGenericPassword: async ({ service }) => keychain.delete(service),
}
