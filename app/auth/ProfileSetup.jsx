import { OPERATORS, profileSchema } from '@installment-shopping/rules'
import { Switch } from 'react-native-paper'
import { useUpdateProfileMutation } from '../api/accountApi'
import { useForm } from '../hooks/useForm'
import { useWords } from '../hooks/useWords'
import Button from '../ui/atoms/Button'
import Field from '../ui/atoms/Field'
import Fill from '../ui/atoms/Fill'
import Row from '../ui/atoms/Row'
import Text from '../ui/atoms/Text'
import Choices from '../ui/Choices'
import Notice from '../ui/Notice'
import Screen from '../ui/Screen'

const OPERATOR_OPTIONS = Object.entries(OPERATORS).map(([value, { name }]) => ({ value, title: name }))

/** Completes a new account. The one consent sets all three notification toggles. */
const ProfileSetup = () => {
	const { t } = useWords()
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
			footer={<Button title={t('common.save')} loading={form.isSubmitting} onPress={form.submit} />}
		>
			<Field label={t('auth.fullName')} autoComplete="name" autoCapitalize="words" {...form.field('fullName')} />
			<Text tone="muted">{t('auth.operator')}</Text>
			<Choices
				label={t('auth.operator')}
				columns={2}
				options={OPERATOR_OPTIONS}
				value={form.values.preferredOperator}
				onChange={(operator) => form.setFieldValue('preferredOperator', operator)}
			/>
			<Row>
				<Fill>
					<Text>{t('auth.consent')}</Text>
				</Fill>
				<Switch
					aria-label={t('auth.consent')}
					value={form.values.notifyOrders}
					onValueChange={(consents) => form.setFieldValue('notifyOrders', consents)}
				/>
			</Row>
			<Notice text={form.failure} />
		</Screen>
	)
}

export default ProfileSetup
