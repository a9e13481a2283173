import { startMtnMock } from './mtnMock.js'
import { startOrangeMock } from './orangeMock.js'
import { startWaveMock } from './waveMock.js'

export { startMtnMock, startOrangeMock, startWaveMock }

/** How to start each real operator's mock. The adapters' shared tests and the trials cover every one listed. */
export const MOCKS = { wave: startWaveMock, mtn: startMtnMock, orange: startOrangeMock }

/** The operators that have a real adapter. */
export const REAL_OPERATORS = Object.keys(MOCKS)

/** All the mocks by operator, with the `env` that points a shop at them. `options.now` is their clock. */
export const startOperatorMocks = async (options) => {
	const all = await Promise.all(Object.values(MOCKS).map((start) => start(options)))
	return {
		...Object.fromEntries(REAL_OPERATORS.map((operator, position) => [operator, all[position]])),
		all,
		env: Object.assign({}, ...all.map((mock) => mock.env)),
		sendCallbacksTo: (url) => all.forEach((mock) => mock.sendCallbacksTo(url)),
		stop: () => all.forEach((mock) => mock.stop()),
	}
}
