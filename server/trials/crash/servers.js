import { setTimeout } from 'node:timers/promises'
import { SECOND } from '#rules'

const RETRY_WAIT = 50
const PATIENCE = 120 * SECOND

/** Repeats an attempt until it gives something, as the app and the operators do while the shop is down. */
export const persist = async (attempt, what) => {
	let cause
	for (const deadline = Date.now() + PATIENCE; Date.now() < deadline; await setTimeout(RETRY_WAIT)) {
		const result = await attempt().catch((error) => void (cause = error))
		if (result) return result
	}
	throw new Error(`Gave up waiting for ${what}`, { cause })
}

/** The `serve` processes that are running, and the requests that each is handling. */
export const trackServers = (shop, random) => {
	const live = new Map(shop.servers.map((server) => [server, { openCalls: 0, isDoomed: false }]))

	return {
		/** Makes one request through any running process. */
		async useAny(request) {
			const [server, state] = random.oneOf([...live])
			state.openCalls += 1
			try {
				return await request(server.driver)
			} finally {
				state.openCalls -= 1
			}
		},

		/** Kills a process while it is handling a request, and starts another. */
		async killOne(isOver) {
			const [server, state] = random.oneOf([...live].filter(([, { isDoomed }]) => !isDoomed))
			state.isDoomed = true
			// Polling lands at any point of a request.
			do await setTimeout(random.between(1, 10))
			while (state.openCalls === 0 && !isOver())
			live.delete(server)
			const { code, output } = await server.stop('SIGKILL')
			if (code !== null) throw new Error(`A process died by itself:\n${output.slice(-2000)}`)
			// A start fails if the database crashes meanwhile.
			live.set(await persist(() => shop.serve(), 'a process to start'), { openCalls: 0, isDoomed: false })
		},

		/** Stops them all in good order. Throws if one had died. */
		async stop() {
			for (const { code, output } of await Promise.all([...live.keys()].map((server) => server.stop())))
				if (code !== 0) throw new Error(`A process died by itself:\n${output.slice(-2000)}`)
		},
	}
}
