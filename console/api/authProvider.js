import { callShop, session } from './client.js'

/** Staff sessions, as react-admin asks for them. Any 401 signs out. */
export const authProvider = {
	login: async ({ demoRole, ...credentials }) =>
		session.keep(
			await (demoRole
				? callShop('POST', '/demo/staff-session', { body: { role: demoRole } })
				: callShop('POST', '/staff/session', { body: credentials })),
		),

	logout: async () => {
		if (!session.read()) return
		// The call has its token by now. This browser signs out even if the shop cannot be told.
		const told = callShop('DELETE', '/staff/session', { read: () => null }).catch(() => null)
		session.forget()
		await told
	},

	checkAuth: async () => {
		if (!session.read()) throw Object.assign(new Error(), { message: false })
	},

	checkError: async (error) => {
		if (error.status === 401) throw error
	},

	getIdentity: async () => {
		const username = session.read()?.username
		return { id: username, fullName: username }
	},
}
