/** A wait in the unit that suits it. The symbols read the same in both languages. */
export const waitText = (seconds) => {
	if (seconds <= 90) return `${seconds} s`
	return seconds <= 5400 ? `${Math.ceil(seconds / 60)} min` : `${Math.ceil(seconds / 3600)} h`
}
