import { fireEvent, screen } from '@testing-library/react-native'
import { fill, openTab, tap } from './phone'

/** Waits for the chat. Gifted Chat draws nothing until it has been measured, which only a real screen does. */
export const measureChat = async () =>
	fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', { nativeEvent: { layout: { width: 360, height: 500 } } })

/** Opens the Chat tab. */
export const openChat = async () => {
	await openTab('Chat')
	await measureChat()
}

/** Writes a message and sends it. */
export const say = async (text) => {
	await fill('Message', text)
	await tap('Send')
}
