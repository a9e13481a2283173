import { QueryClient } from '@tanstack/react-query'
import { Admin, CustomRoutes, Resource } from 'react-admin'
import { Route } from 'react-router'
import { authProvider, dataProvider } from './api/providers.js'
import { AuditLog } from './audit/AuditLog.jsx'
import { Book } from './book/Book.jsx'
import { CategoryForm, CategoryList } from './catalog/Categories.jsx'
import { OfferForm, OfferList } from './catalog/Offers.jsx'
import { ProductForm } from './catalog/ProductForm.jsx'
import { ProductList } from './catalog/ProductList.jsx'
import { ChatList } from './chat/ChatList.jsx'
import { Conversation } from './chat/Conversation.jsx'
import { DemoControls } from './demo/DemoControls.jsx'
import { i18nProvider } from './locales/index.js'
import { Holds } from './money/Holds.jsx'
import { Ledger } from './money/Ledger.jsx'
import { Payments } from './money/Payments.jsx'
import { Refunds } from './money/Refunds.jsx'
import { OrderList } from './orders/OrderList.jsx'
import { OrderPage } from './orders/OrderPage.jsx'
import { Settings } from './settings/Settings.jsx'
import { Shell } from './shell/Shell.jsx'
import { SignIn } from './shell/SignIn.jsx'
import { darkTheme, lightTheme } from './theme.js'

// By default a change made offline would wait, and go out unseen when the network returns.
const queryClient = new QueryClient({
	defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
})

/** The staff's console. Every change goes through the staff API, and so through the same rules as the app. */
export const App = () => (
	<Admin
		{...{ authProvider, dataProvider, i18nProvider, queryClient, lightTheme, darkTheme }}
		title="Petit à Petit"
		dashboard={Book}
		layout={Shell}
		loginPage={SignIn}
		requireAuth
		disableTelemetry
	>
		<Resource name="orders" list={OrderList} show={OrderPage} />
		<Resource name="chats" list={ChatList} show={Conversation} />
		<Resource name="refunds" list={Refunds} />
		<Resource name="payments" list={Payments} />
		<Resource name="holds" list={Holds} />
		<Resource name="products" list={ProductList} create={ProductForm} edit={ProductForm} />
		<Resource name="categories" list={CategoryList} create={CategoryForm} edit={CategoryForm} />
		<Resource name="offers" list={OfferList} create={OfferForm} edit={OfferForm} />
		<Resource name="audit-log" list={AuditLog} />
		<CustomRoutes>
			<Route path="/ledger" element={<Ledger />} />
			<Route path="/settings" element={<Settings />} />
			<Route path="/demo" element={<DemoControls />} />
		</CustomRoutes>
	</Admin>
)
