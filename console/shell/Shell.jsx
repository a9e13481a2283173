import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppBar, Layout, LocalesMenuButton, RefreshIconButton, ToggleThemeButton } from 'react-admin'
import { io } from 'socket.io-client'
import { session } from '../api/client.js'
import { useShopQuery } from '../api/hooks.js'
import { Loaded } from '../ui/Loaded.jsx'
import { MainMenu } from './MainMenu.jsx'

// Without react-admin's spinner, which would turn at every poll.
const TOOLBAR = (
	<>
		<LocalesMenuButton />
		<ToggleThemeButton />
		<RefreshIconButton />
	</>
)

// On a phone the menu is closed, so its button carries a dot while work waits.
const DOT = {
	content: '""',
	position: 'absolute',
	top: 6,
	right: 4,
	p: 0.5,
	borderRadius: '50%',
	bgcolor: 'common.white',
}

const TopBar = () => {
	const { data: waiting = {} } = useShopQuery('/staff/waiting')
	const sx = Object.values(waiting).some(Boolean)
		? { '@media (width < 600px)': { '& .RaAppBar-menuButton::after': DOT } }
		: {}
	return <AppBar alwaysOn toolbar={TOOLBAR} sx={sx} />
}

// Nothing widens the page. On a phone the language's name gives way to the title, and Add floats over the list.
const LAYOUT_STYLE = {
	minWidth: 0,
	'& .RaLayout-content, & .RaList-main': { minWidth: 0 },
	'& .RaLayout-content': { px: 2, pb: 2 },
	'& .list-page': { pb: { xs: 10, md: 0 } },
	'& .RaList-actions, & .RaList-actions .MuiToolbar-root': { background: 'none', minHeight: { xs: 16, md: 'auto' } },
	'@media (width < 600px)': {
		'& .RaAppBar-title': { fontSize: 16 },
		'& .RaAppBar-toolbar .MuiButton-text': { minWidth: 44, fontSize: 0, '& .MuiButton-endIcon': { display: 'none' } },
		'& .MuiTab-root': { minWidth: 0, px: 1 },
	},
}

/** Reads the chats at once when one changes, and after a reconnection, which may have missed a change. */
const useLiveChat = () => {
	const queryClient = useQueryClient()
	useEffect(() => {
		const socket = io({ transports: ['websocket'], auth: { token: session.read()?.token, staff: true } })
		const refresh = async () => {
			// A first read still under way would otherwise be kept, though it began before the change.
			await queryClient.cancelQueries({ queryKey: ['chats'] })
			await Promise.all(['chats', '/staff/waiting'].map((name) => queryClient.invalidateQueries({ queryKey: [name] })))
		}
		socket.on('connect', refresh).on('chat:changed', refresh)
		// Socket.IO does not try again by itself once the shop has answered, even with a passing error.
		let timer
		socket.on('connect_error', ({ data }) => {
			if (data?.code === 'server_error') timer = setTimeout(() => socket.connect(), RETRY_DELAY)
		})
		return () => {
			clearTimeout(timer)
			socket.close()
		}
	}, [queryClient])
}

const Frame = ({ children }) => {
	useLiveChat()
	return (
		<Layout menu={MainMenu} appBar={TopBar} sx={LAYOUT_STYLE}>
			{children}
		</Layout>
	)
}

/** The frame around every signed-in page. It waits for the session, which brings the role and the shop's time. */
export const Shell = ({ children }) => {
	const member = useShopQuery('/staff/session')
	if (!member.data) return <Loaded query={member} />
	// A colleague may sign in from another tab. The key then closes every open form.
	return <Frame key={member.data.username}>{children}</Frame>
}
