import AccountBalance from '@mui/icons-material/AccountBalanceWallet'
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
import Settings from '@mui/icons-material/Settings'
import Undo from '@mui/icons-material/Undo'
import { Badge, Divider } from '@mui/material'
import { Menu } from 'react-admin'
import { useIsDemo, useIsOwner, useShopQuery } from '../api/hooks.js'

const GROUPS = [
	{ book: AccountBalance, orders: LocalShipping, chats: Chat },
	{ refunds: Undo, payments: HourglassTop, holds: Lock, ledger: MenuBook },
	{ products: Inventory, categories: Category, offers: LocalOffer },
	{ 'audit-log': History, settings: Settings, demo: Science },
]

/** The pages, each with a count of the work that waits there. */
export const MainMenu = () => {
	const isOffered = { settings: useIsOwner(), demo: useIsDemo() }
	// The top bar polls this.
	const { data: waiting } = useShopQuery('/staff/waiting', { refetchInterval: false })
	const item = ([name, Icon]) => (
		<Menu.Item
			key={name}
			to={name === 'book' ? '/' : `/${name}`}
			primaryText={`resources.${name}.name`}
			leftIcon={
				<Badge badgeContent={waiting?.[name] || undefined} color="error">
					<Icon />
				</Badge>
			}
		/>
	)
	return (
		<Menu>
			{GROUPS.flatMap((group, position) => [
				position > 0 && <Divider key={position} sx={{ mx: 2 }} />,
				...Object.entries(group)
					.filter(([name]) => isOffered[name] !== false)
					.map(item),
			])}
		</Menu>
	)
}
