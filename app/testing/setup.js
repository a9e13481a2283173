import { configure } from '@testing-library/react-native'

// Only a failing test waits this long.
configure({ asyncUtilTimeout: 30_000 })

// Replies come from a real server whenever they are ready, which React cannot wrap in `act`.
const printError = console.error
console.error = (message, ...details) => {
	if (!String(message).includes('not wrapped in act')) printError(message, ...details)
}
