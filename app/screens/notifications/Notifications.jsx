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
import { findTarget, openTarget } from './target'

/** The inbox. A row opens its order, its offer's product or the chat. */
const Notifications = ({ navigation }) => {
	const { t, failure } = useI18n()
	const inbox = useInboxInfiniteQuery()
	const [markRead] = useMarkReadMutation()
	const [markAllRead, { isLoading }] = useMarkAllReadMutation()

	const open = (notification) => {
		if (!notification.read) markRead(notification.id)
		openTarget(navigation, findTarget(notification))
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
			hasData={Boolean(inbox.data)}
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
