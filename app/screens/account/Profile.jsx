import { profileSchema } from '@installment-shopping/rules'
import { useState } from 'react'
import { useStore } from 'react-redux'
import { useUpdateProfileMutation } from '../../api/accountApi'
import { useForm } from '../../hooks/useForm'
import { useLeaveGuard } from '../../hooks/useLeaveGuard'
import { useI18n } from '../../hooks/useI18n'
import { selectUser } from '../../store/user'
import ConfirmDialog from '../../ui/ConfirmDialog'
import FormFooter from '../../ui/FormFooter'
import ProfileFields from '../../ui/ProfileFields'
import Screen from '../../ui/Screen'

/** Edits the name and the preferred operator. */
const Profile = () => {
	const { t } = useI18n()
	const store = useStore()
	const [{ fullName, preferredOperator }] = useState(() => selectUser(store.getState()))
	const [updateProfile] = useUpdateProfileMutation()
	const form = useForm({
		schema: profileSchema,
		initialValues: { fullName, preferredOperator },
		onSubmit: async (profile) => {
			await updateProfile(profile).unwrap()
			guard.leave()
		},
	})
	const guard = useLeaveGuard(form.dirty)
	return (
		<Screen title={t('auth.profileTitle')} footer={<FormFooter form={form} />}>
			<ProfileFields form={form} />
			<ConfirmDialog {...guard.question} />
		</Screen>
	)
}

export default Profile
