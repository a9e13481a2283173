const ID = /[0-9a-f]{8}-[0-9a-f-]{27}/g

/**
 * Stands between a page and the shop, and lists the `requests` to its API, as "POST /payments #1". `cutAt` takes the
 * network down at one of them, `before` it arrives or `after`. The app's own files always load, as on a phone.
 */
export const controlNetwork = async (page) => {
	const sockets = new Set()
	const counts = new Map()
	let plannedCut = null

	const network = {
		requests: [],
		isCut: false,
		/** Forgets the requests so far, and plans a cut at `{ request, when }` if one is given. */
		cutAt: (cut) => {
			network.requests = []
			counts.clear()
			plannedCut = cut
		},
		restore: () => {
			network.isCut = false
		},
	}

	const record = (request) => {
		const { pathname, search } = new URL(request.url())
		const call = `${request.method()} ${pathname.replace(ID, ':id')}${search.split('=')[0]}`
		counts.set(call, (counts.get(call) ?? 0) + 1)
		network.requests.push(`${call} #${counts.get(call)}`)
		return network.requests.at(-1)
	}

	const isApi = ({ pathname }) => !/^\/(app|media|favicon)/.test(pathname)
	await page.route(isApi, async (route) => {
		if (network.isCut) return route.abort()
		if (record(route.request()) !== plannedCut?.request) return route.continue()
		if (plannedCut.when === 'after') await route.fetch()
		network.isCut = true
		for (const socket of sockets) socket.close()
		sockets.clear()
		return route.abort()
	})
	await page.routeWebSocket(/socket\.io/, (socket) => {
		if (network.isCut) socket.close()
		else sockets.add(socket).add(socket.connectToServer())
	})

	return network
}
