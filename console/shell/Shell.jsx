import { AppBar, Layout, LocalesMenuButton, RefreshIconButton, ToggleThemeButton } from 'react-admin'
import { useShopQuery } from '../api/hooks.js'
import { useLiveChat } from '../chat/useLiveChat.js'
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
	const session = useShopQuery('/staff/session')
	if (!session.data) return <Loaded query={session} />
	// A colleague may sign in from another tab. The key then closes every open form.
	return <Frame key={session.data.username}>{children}</Frame>
}
