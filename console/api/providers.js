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

// react-admin asks for page numbers, in order, and the shop pages by cursor: each reply leaves the next page's here.
const cursors = new Map()

const readOne = (resource, id) => callShop('GET', `/staff/${resource}/${id}`)

/** What react-admin's lists and reference inputs read. Changes go through `useAction` and `RecordForm`. */
export const dataProvider = {
	getList: async (resource, { filter, pagination: { page } }) => {
		const cursorKey = (number) => JSON.stringify([resource, filter, number])
		const query = { ...filter, cursor: cursors.get(cursorKey(page)) }
		const { items, next } = await callShop('GET', `/staff/${resource}`, { query })
		cursors.set(cursorKey(page + 1), next)
		return { data: items, pageInfo: { hasPreviousPage: page > 1, hasNextPage: next !== null } }
	},

	getMany: async (resource, { ids }) => ({ data: await Promise.all(ids.map((id) => readOne(resource, id))) }),
}
