import { startMtnMock } from './mtnMock.js'
import { startOrangeMock } from './orangeMock.js'
import { startWaveMock } from './waveMock.js'

export { startMtnMock, startOrangeMock, startWaveMock }

/** All three mocks, with the `env` that points a shop at them. `options.now` is their clock. */
export const startOperatorMocks = async (options) => {
	const [wave, mtn, orange] = await Promise.all(
		[startWaveMock, startMtnMock, startOrangeMock].map((start) => start(options)),
	)
	const all = [wave, mtn, orange]
	return {
		wave,
		mtn,
		orange,
		all,
		env: { ...wave.env, ...mtn.env, ...orange.env },
		sendCallbacksTo: (url) => all.forEach((mock) => mock.sendCallbacksTo(url)),
		stop: () => all.forEach((mock) => mock.stop()),
	}
}
