import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { useI18n } from '../hooks/useI18n'
import { SIZE, SPACE } from '../theme'
import IconButton from './atoms/IconButton'
import Row from './atoms/Row'
import Text from './atoms/Text'

const ICONS = { back: 'arrow-left', close: 'xmark' }

/** A screen's title, its way out (`back`, `close` or null) and its own action. */
const Header = ({ title, leave, onLeave, action }) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	return (
		<Row style={styles.header}>
			{leave ? (
				<IconButton icon={ICONS[leave]} label={t(`common.${leave}`)} onPress={onLeave ?? (() => navigation.goBack())} />
			) : null}
			<Text
				role={title ? 'heading' : undefined}
				variant={leave ? 'title' : 'headline'}
				numberOfLines={1}
				style={[styles.title, !leave && styles.alone]}
			>
				{title}
			</Text>
			{action}
		</Row>
	)
}

const styles = StyleSheet.create({
	header: { minHeight: SIZE.control, paddingHorizontal: 2, columnGap: 2 },
	title: { flex: 1 },
	alone: { paddingLeft: SPACE.md - 2 },
})

export default Header
