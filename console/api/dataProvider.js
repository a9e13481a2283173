import { callShop } from './client.js'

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
