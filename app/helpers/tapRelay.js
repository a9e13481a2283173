/** Passes taps on to one handler. A tap that started the app comes before any screen does, so it waits for it. */
export const createTapRelay = () => {
	let handler = null
	let waiting = null
	const pass = (tap) => {
		waiting = handler ? null : tap
		if (tap) handler?.(tap)
	}
	return {
		pass,
		forget: () => pass(null),
		listen: (next) => {
			handler = next
			pass(waiting)
			return () => {
				handler = null
			}
		},
	}
}
