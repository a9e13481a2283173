import { REAL_OPERATORS } from '../index.js'

export { REAL_OPERATORS }
export { startMock as startMtnMock } from './mtnMock.js'
export { startMock as startOrangeMock } from './orangeMock.js'
export { startMock as startWaveMock } from './waveMock.js'

/** Starts one operator's mock, which is the file `<operator>Mock.js` in this folder. */
export const startOperatorMock = async (operator, options) => (await import(`./${operator}Mock.js`)).startMock(options)

/** All the mocks by operator, with the `env` that points a shop at them. `options.now` is their clock. */
export const startOperatorMocks = async (options) => {
	const all = await Promise.all(REAL_OPERATORS.map((operator) => startOperatorMock(operator, options)))
	return {
		...Object.fromEntries(REAL_OPERATORS.map((operator, position) => [operator, all[position]])),
		all,
		env: Object.assign({}, ...all.map((mock) => mock.env)),
		sendCallbacksTo: (url) => all.forEach((mock) => mock.sendCallbacksTo(url)),
		stop: () => all.forEach((mock) => mock.stop()),
	}
}
