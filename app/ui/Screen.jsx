import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { KeyboardAwareScrollView, KeyboardStickyView } from '../device/input'
import { useI18n } from '../hooks/useI18n'
import { useIsOnline } from '../hooks/useIsOnline'
import { SPACE, themedStyles } from '../theme'
import Fill from './atoms/Fill'
import Header from './Header'
import Notice from './Notice'

// Keeps the error under a focused field in sight too.
const ROOM_UNDER_FIELD = 64

const OfflineBanner = ({ hasData }) => {
	const styles = useStyles()
	const { t } = useI18n()
	const text = t(hasData ? 'common.offline' : 'common.offlineNoData')
	return useIsOnline() ? null : <Notice tone="warning" icon="wifi" text={text} style={styles.banner} />
}

/**
 * Every screen's frame: safe areas, header, offline banner, scrolling content, and a `footer` for the main action,
 * pinned above the keyboard. A tab passes `leave={null}`. A screen that brings its own list passes `scroll={false}`.
 * One with nothing from the shop on show passes `hasData={false}`.
 */
const Screen = ({
	title,
	leave = 'back',
	onLeave,
	action,
	footer,
	scroll = true,
	hasData = true,
	refreshControl,
	children,
}) => {
	const styles = useStyles()
	const { top, bottom, left, right } = useSafeAreaInsets()
	const [footerHeight, setFooterHeight] = useState(0)
	return (
		<View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
			<Header title={title} leave={leave} onLeave={onLeave} action={action} />
			<OfflineBanner hasData={hasData} />
			{scroll ? (
				<KeyboardAwareScrollView
					bottomOffset={footerHeight + ROOM_UNDER_FIELD}
					keyboardShouldPersistTaps="handled"
					refreshControl={refreshControl}
					contentContainerStyle={[styles.content, !footer && { paddingBottom: bottom + SPACE.md }]}
				>
					{children}
				</KeyboardAwareScrollView>
			) : (
				<Fill>{children}</Fill>
			)}
			{footer ? (
				<KeyboardStickyView offset={{ opened: bottom }}>
					<View
						onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottom)}
						style={[styles.footer, { paddingBottom: bottom + SPACE.md }]}
					>
						{footer}
					</View>
				</KeyboardStickyView>
			) : null}
		</View>
	)
}

const useStyles = themedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	banner: { marginHorizontal: SPACE.md, marginBottom: SPACE.sm, paddingVertical: SPACE.sm },
	content: { flexGrow: 1, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md, gap: SPACE.block },
	footer: {
		paddingHorizontal: SPACE.md,
		paddingTop: SPACE.sm,
		gap: SPACE.sm,
		borderTopWidth: 1,
		borderColor: colors.track,
		backgroundColor: colors.background,
	},
}))

export default Screen
