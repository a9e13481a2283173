// NetInfo listens to `navigator.connection`, which stays silent when a browser goes offline.
export const watchNetwork = (onChange) => {
	const watching = new AbortController()
	addEventListener('online', () => onChange(true), { signal: watching.signal })
	addEventListener('offline', () => onChange(false), { signal: watching.signal })
	return () => watching.abort()
}
