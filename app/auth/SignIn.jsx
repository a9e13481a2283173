import { codeRequestSchema } from '@installment-shopping/rules'
import { useEffect } from 'react'
import { View } from 'react-native'
import { useSelector, useStore } from 'react-redux'
import { useRequestCodeMutation } from '../api/accountApi'
import { useForm } from '../hooks/useForm'
import { useI18n } from '../hooks/useI18n'
import { ROUTES } from '../routes'
import { codeSent, selectAwaitedCode, selectWasDeletionSent } from '../store/signIn'
import { RADIUS, SPACE, themedStyles } from '../theme'
import Icon from '../ui/atoms/Icon'
import PhoneField from '../ui/atoms/PhoneField'
import Text from '../ui/atoms/Text'
import FormFooter from '../ui/FormFooter'
import Notice from '../ui/Notice'
import Screen from '../ui/Screen'

/** Welcomes, and asks for the number to which the code is sent. */
const SignIn = ({ navigation }) => {
	const styles = useStyles()
	const { t } = useI18n()
	const store = useStore()
	const wasDeleted = useSelector(selectWasDeletionSent)
	const [requestCode] = useRequestCodeMutation()
	const form = useForm({
		schema: codeRequestSchema,
		initialValues: { phone: selectAwaitedCode(store.getState())?.phone ?? '' },
		onSubmit: async ({ phone }) => {
			const { data, error } = await requestCode({ phone })
			// A code may be out already: the buyer came back, the first reply was lost, or the SMS is only delayed.
			if (error && !error.hasLiveCode) throw error
			const { payload: awaited } = store.dispatch(codeSent(phone, data?.resendIn ?? error.retryAfter))
			navigation.navigate(ROUTES.CODE, { ...awaited, warning: error?.message })
		},
	})

	// Cheap phones kill the app while the buyer reads the SMS.
	useEffect(() => {
		const awaited = selectAwaitedCode(store.getState())
		if (awaited) navigation.navigate(ROUTES.CODE, awaited)
	}, [navigation, store])

	return (
		<Screen leave={null} hasData={false} footer={<FormFooter form={form} title={t('auth.sendCode')} />}>
			<Notice tone="success" text={wasDeleted && t('account.delete.done')} />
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
