import { codeAnswerSchema, formatPhone } from '@installment-shopping/rules'
import { useEffect } from 'react'
import { useDispatch } from 'react-redux'
import { useVerifyCodeMutation } from '../api/accountApi'
import { useForm } from '../hooks/useForm'
import { useI18n } from '../hooks/useI18n'
import { startSession } from '../store/session'
import { signInReset } from '../store/signIn'
import CodeField from '../ui/atoms/CodeField'
import Text from '../ui/atoms/Text'
import FormFooter from '../ui/FormFooter'
import Screen from '../ui/Screen'
import ResendCode from './ResendCode'

/** Trades the one-time code for a session. A full field is not sent by itself: a number has five tries an hour. */
const Code = ({ navigation, route }) => {
	const { phone, resendAt, warning } = route.params
	const { t } = useI18n()
	const dispatch = useDispatch()
	const [verifyCode] = useVerifyCodeMutation()
	const form = useForm({
		schema: codeAnswerSchema,
		initialValues: { phone, code: '' },
		onSubmit: async (answer) => dispatch(startSession(await verifyCode(answer).unwrap())),
	})

	// A buyer who goes back wants another number, so the next start must not reopen this screen.
	useEffect(() => navigation.addListener('beforeRemove', () => dispatch(signInReset())), [dispatch, navigation])

	return (
		<Screen title={t('auth.codeTitle')} hasData={false} footer={<FormFooter form={form} title={t('auth.signIn')} />}>
			<Text tone="muted">{t('auth.codeSent', { phone: formatPhone(phone).replace(/ /g, '\u00a0') })}</Text>
			<CodeField autoFocus label={t('auth.code')} onSubmitEditing={form.submit} {...form.field('code')} />
			<ResendCode phone={phone} firstResendAt={resendAt} firstWarning={warning} onSent={() => form.resetForm()} />
		</Screen>
	)
}

export default Code
