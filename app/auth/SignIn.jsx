import { codeRequestSchema } from '@installment-shopping/rules'
import { useRequestCodeMutation } from '../api/accountApi'
import { useForm } from '../hooks/useForm'
import { useWords } from '../hooks/useWords'
import { ROUTES } from '../routes'
import Button from '../ui/atoms/Button'
import PhoneField from '../ui/atoms/PhoneField'
import Text from '../ui/atoms/Text'
import Notice from '../ui/Notice'
import Screen from '../ui/Screen'

/** Asks for the number to which the code is sent. */
const SignIn = ({ navigation }) => {
	const { t } = useWords()
	const [requestCode] = useRequestCodeMutation()
	const form = useForm({
		schema: codeRequestSchema,
		initialValues: { phone: '' },
		onSubmit: async ({ phone }) => {
			const { resendIn } = await requestCode({ phone }).unwrap()
			navigation.navigate(ROUTES.CODE, { phone, resendIn })
		},
	})
	return (
		<Screen
			title={t('common.appName')}
			leave={null}
			footer={<Button title={t('auth.sendCode')} loading={form.isSubmitting} onPress={form.submit} />}
		>
			<Text tone="muted">{t('auth.tagline')}</Text>
			<PhoneField label={t('auth.phone')} onSubmitEditing={form.submit} {...form.field('phone')} />
			<Notice text={form.failure} />
		</Screen>
	)
}

export default SignIn
