import { codeRequestSchema } from '@installment-shopping/rules'
import { View } from 'react-native'
import { useRequestCodeMutation } from '../api/accountApi'
import { useForm } from '../hooks/useForm'
import { useI18n } from '../hooks/useI18n'
import { ROUTES } from '../routes'
import { RADIUS, SPACE, themedStyles } from '../theme'
import Icon from '../ui/atoms/Icon'
import PhoneField from '../ui/atoms/PhoneField'
import Text from '../ui/atoms/Text'
import FormFooter from '../ui/FormFooter'
import Screen from '../ui/Screen'

/** Welcomes, and asks for the number to which the code is sent. */
const SignIn = ({ navigation }) => {
	const styles = useStyles()
	const { t } = useI18n()
	const [requestCode] = useRequestCodeMutation()
	const form = useForm({
		schema: codeRequestSchema,
		initialValues: { phone: '' },
		onSubmit: async ({ phone }) => {
			const { data, error } = await requestCode({ phone })
			// "Too soon" means that a code is on its way: the buyer came back, or the first reply was lost.
			if (error && error.code !== 'code_too_soon') throw error
			navigation.navigate(ROUTES.CODE, { phone, resendIn: data?.resendIn ?? error.retryAfter })
		},
	})
	return (
		<Screen leave={null} footer={<FormFooter form={form} title={t('auth.sendCode')} />}>
			<View style={styles.mark}>
				<Icon name="bag-shopping" size={30} tone="onPrimary" />
			</View>
			<Text role="heading" variant="headline">
				{t('common.appName')}
			</Text>
			<Text variant="input" tone="muted" style={styles.tagline}>
				{t('auth.tagline')}
			</Text>
			<PhoneField label={t('auth.phone')} onSubmitEditing={form.submit} {...form.field('phone')} />
			<Text variant="caption" tone="muted">
				{t('auth.phoneHint')}
			</Text>
		</Screen>
	)
}

const useStyles = themedStyles(({ colors }) => ({
	mark: {
		width: 64,
		height: 64,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADIUS.md,
		backgroundColor: colors.primary,
	},
	tagline: { marginTop: -SPACE.sm, marginBottom: SPACE.md },
}))

export default SignIn
