import { useCallback, useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useSelector, useStore } from 'react-redux'
import { useI18n } from '../hooks/useI18n'
import { restoreSession, selectIsRestored, signOut } from '../store/session'
import { SPACE } from '../theme'
import Button from '../ui/atoms/Button'
import EmptyState from '../ui/EmptyState'

/**
 * Restores the session, then shows its children. It is a component so that the keychain is not read when Android
 * starts the app with no screen, to show a reminder.
 */
const SessionGate = ({ children }) => {
	const { t } = useI18n()
	const store = useStore()
	const isRestored = useSelector(selectIsRestored)
	const [hasFailed, setHasFailed] = useState(false)

	const restore = useCallback(async () => {
		setHasFailed(false)
		await store.cacheLoaded
		await store.dispatch(restoreSession()).catch(() => setHasFailed(true))
	}, [store])

	useEffect(() => {
		if (!isRestored) restore()
	}, [isRestored, restore])

	if (isRestored) return children
	if (!hasFailed) return null
	return (
		<SafeAreaView style={styles.screen}>
			<EmptyState
				icon="lock"
				title={t('auth.locked.title')}
				text={t('auth.locked.text')}
				action={{ title: t('common.retry'), onPress: restore }}
			/>
			{/* Android can also lose its key for good. */}
			<Button variant="link" title={t('auth.locked.signIn')} onPress={() => store.dispatch(signOut())} />
		</SafeAreaView>
	)
}

const styles = StyleSheet.create({ screen: { flex: 1, padding: SPACE.md } })

export default SessionGate
