import { formatPhone, LANGUAGES } from '@installment-shopping/rules'
import { useDispatch, useSelector } from 'react-redux'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import { languageChosen, selectLanguage } from '../../store/settings'
import { selectUser } from '../../store/user'
import Fill from '../../ui/atoms/Fill'
import Choices from '../../ui/Choices'
import Screen from '../../ui/Screen'
import Section from '../../ui/Section'
import SellerCard from '../../ui/SellerCard'
import DeleteAccount from './DeleteAccount'
import MenuRow from './MenuRow'
import SignOut from './SignOut'

// Not translated, so that a buyer who cannot read the current language still finds theirs.
const LANGUAGE_NAMES = { fr: 'Français', en: 'English' }
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] }))

/** The buyer's profile and settings, with sign-out and deletion. */
const Account = ({ navigation }) => {
	const { t } = useI18n()
	const dispatch = useDispatch()
	const user = useSelector(selectUser)
	const language = useSelector(selectLanguage)
	const open = (route) => () => navigation.navigate(route)
	if (!user) return null
	return (
		<Screen title={t('account.title')}>
			<MenuRow icon="user" title={user.fullName} detail={formatPhone(user.phone)} onPress={open(ROUTES.PROFILE)} />
			<MenuRow icon="location-dot" title={t('addresses.title')} onPress={open(ROUTES.ADDRESSES)} />
			<MenuRow icon="bell" title={t('notifications.settings.title')} onPress={open(ROUTES.NOTIFICATION_SETTINGS)} />
			<Section title={t('account.language')}>
				<Choices
					label={t('account.language')}
					options={LANGUAGE_OPTIONS}
					value={language}
					onChange={(chosen) => dispatch(languageChosen(chosen))}
				/>
			</Section>
			<SellerCard />
			<Fill />
			<SignOut />
			<DeleteAccount />
		</Screen>
	)
}

export default Account
