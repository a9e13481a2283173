import Category from '@mui/icons-material/Category'
import Chat from '@mui/icons-material/Chat'
import History from '@mui/icons-material/History'
import HourglassTop from '@mui/icons-material/HourglassTop'
import Inventory from '@mui/icons-material/Inventory2'
import LocalOffer from '@mui/icons-material/LocalOffer'
import LocalShipping from '@mui/icons-material/LocalShipping'
import Lock from '@mui/icons-material/Lock'
import MenuBook from '@mui/icons-material/MenuBook'
import Science from '@mui/icons-material/Science'
import Undo from '@mui/icons-material/Undo'
import { Divider } from '@mui/material'
import { AppBar, Layout, Menu } from 'react-admin'
import { useIsDemo } from '../api/hooks.js'
import { useLiveChat } from '../chat/useLiveChat.js'

const GROUPS = [
	{ orders: LocalShipping, chats: Chat },
	{ refunds: Undo, payments: HourglassTop, holds: Lock, ledger: MenuBook },
	{ products: Inventory, categories: Category, offers: LocalOffer },
	{ 'audit-log': History },
]

const Pages = () => (
	<Menu>
		{[...GROUPS, ...(useIsDemo() ? [{ demo: Science }] : [])].flatMap((group, position) => [
			position > 0 && <Divider key={position} sx={{ mx: 2 }} />,
			...Object.entries(group).map(([name, Icon]) => (
				<Menu.Item key={name} to={`/${name}`} primaryText={`resources.${name}.name`} leftIcon={<Icon />} />
			)),
		])}
	</Menu>
)

const TopBar = () => <AppBar alwaysOn />

// Nothing widens the page. On a phone the language's name gives way to the title, and Add floats over the list.
const FITTED = {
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

/** The frame around every signed-in page. */
export const Shell = ({ children }) => {
	useLiveChat()
	return (
		<Layout menu={Pages} appBar={TopBar} sx={FITTED}>
			{children}
		</Layout>
	)
}
