import { configure } from '@testing-library/react-native'

// Only a failing test waits this long.
configure({ asyncUtilTimeout: 30_000 })

const hideLog = (level, noise) => {
	const print = console[level]
	console[level] = (message, ...details) => {
		if (!String(message).includes(noise)) print(message, ...details)
	}
}

// Replies come from a real server whenever they are ready, which React cannot wrap in `act`.
hideLog('error', 'not wrapped in act')
// Reanimated's remark on how sonner-native calls it.
hideLog('warn', 'Dependencies should only be used on the web')
