import { profileSchema } from '@installment-shopping/rules'
import { useDispatch } from 'react-redux'
import { useUpdateProfileMutation } from '../api/accountApi'
import { useForm } from '../hooks/useForm'
import { useI18n } from '../hooks/useI18n'
import { signOut } from '../store/session'
import IconButton from '../ui/atoms/IconButton'
import FormFooter from '../ui/FormFooter'
import ProfileFields from '../ui/ProfileFields'
import Screen from '../ui/Screen'
import SwitchRow from '../ui/SwitchRow'

/** Completes a new account. The one consent sets all three notification toggles. */
const ProfileSetup = () => {
	const { t } = useI18n()
	const dispatch = useDispatch()
	const [updateProfile] = useUpdateProfileMutation()
	const form = useForm({
		schema: profileSchema,
		initialValues: { fullName: '', preferredOperator: null, notifyOrders: true },
		onSubmit: (profile) =>
			updateProfile({ ...profile, notifyReminders: profile.notifyOrders, notifyOffers: profile.notifyOrders }).unwrap(),
	})
	return (
		<Screen
			title={t('auth.profileTitle')}
			leave={null}
			hasData={false}
			action={<IconButton icon="right-from-bracket" label={t('account.signOut')} onPress={() => dispatch(signOut())} />}
			footer={<FormFooter form={form} />}
		>
			<ProfileFields form={form} />
			<SwitchRow
				title={t('auth.consent')}
				detail={t('auth.consentDetail')}
				value={form.values.notifyOrders}
				onChange={(consents) => form.setFieldValue('notifyOrders', consents)}
			/>
		</Screen>
	)
}

export default ProfileSetup
