import { useNavigation } from '@react-navigation/native'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import EmptyState from '../../ui/EmptyState'
import Screen from '../../ui/Screen'
import WaitingScreen from '../../ui/WaitingScreen'
import OwnOrderNotice from './OwnOrderNotice'

/** A buying screen without its product: still loading, or withdrawn from sale. An order placed before still stands. */
const MissingProduct = ({ title, query, earlier }) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	if (query.error?.status !== 404) return <WaitingScreen title={title} query={query} />
	const goHome = () => navigation.popTo(ROUTES.TABS, { screen: ROUTES.HOME })
	return (
		<Screen title={title}>
			<OwnOrderNotice earlier={earlier} />
			<EmptyState
				icon="ban"
				title={t('product.withdrawn')}
				action={{ title: t('product.seeOthers'), onPress: goHome }}
			/>
		</Screen>
	)
}

export default MissingProduct
