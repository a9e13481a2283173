import { StyleSheet, View } from 'react-native'
import { toast } from 'sonner-native'
import {
	unreadOf,
	useInboxInfiniteQuery,
	useMarkAllReadMutation,
	useMarkReadMutation,
} from '../../api/notificationsApi'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import { SPACE } from '../../theme'
import Button from '../../ui/atoms/Button'
import IconButton from '../../ui/atoms/IconButton'
import EmptyState from '../../ui/EmptyState'
import PagedList from '../../ui/PagedList'
import Screen from '../../ui/Screen'
import NotificationRow from './NotificationRow'
import PermissionBanner from './PermissionBanner'

/** The inbox. A row opens its order, and an offer opens Home, where the carousel has it. */
const Notifications = ({ navigation }) => {
	const { t, failure } = useI18n()
	const inbox = useInboxInfiniteQuery()
	const [markRead] = useMarkReadMutation()
	const [markAllRead, { isLoading }] = useMarkAllReadMutation()

	const open = ({ id, read, orderId }) => {
		if (!read) markRead(id)
		if (orderId) navigation.navigate(ROUTES.ORDER, { orderId })
		else navigation.navigate(ROUTES.HOME)
	}
	const readAll = async () => {
		const { error } = await markAllRead()
		if (error) toast.error(failure(error))
	}

	const header = (
		<View>
			<PermissionBanner style={styles.banner} />
			{unreadOf(inbox.data) > 0 ? (
				<Button
					variant="link"
					title={t('notifications.readAll')}
					loading={isLoading}
					onPress={readAll}
					style={styles.readAll}
				/>
			) : null}
		</View>
	)
	const openSettings = () => navigation.navigate(ROUTES.NOTIFICATION_SETTINGS)

	return (
		<Screen
			title={t('common.tabs.Notifications')}
			leave={null}
			scroll={false}
			action={<IconButton icon="gear" label={t('notifications.settings.title')} onPress={openSettings} />}
		>
			<PagedList
				query={inbox}
				ListHeaderComponent={header}
				renderItem={({ item }) => <NotificationRow notification={item} onPress={() => open(item)} />}
				empty={<EmptyState icon="bell" title={t('notifications.empty')} text={t('notifications.emptyHint')} />}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACE.sm }, readAll: { alignSelf: 'flex-end' } })

export default Notifications
