import { codeAnswerSchema, formatPhone } from '@installment-shopping/rules'
import { useDispatch } from 'react-redux'
import { useVerifyCodeMutation } from '../api/accountApi'
import { useForm } from '../hooks/useForm'
import { useWords } from '../hooks/useWords'
import { startSession } from '../store/session'
import Button from '../ui/atoms/Button'
import CodeField from '../ui/atoms/CodeField'
import Text from '../ui/atoms/Text'
import Notice from '../ui/Notice'
import Screen from '../ui/Screen'

/** Trades the one-time code for a session. */
const Code = ({ route }) => {
	const { phone } = route.params
	const { t } = useWords()
	const dispatch = useDispatch()
	const [verifyCode] = useVerifyCodeMutation()
	const form = useForm({
		schema: codeAnswerSchema,
		initialValues: { phone, code: '' },
		onSubmit: async (answer) => dispatch(startSession(await verifyCode(answer).unwrap())),
	})
	return (
		<Screen
			title={t('auth.codeTitle')}
			footer={<Button title={t('auth.signIn')} loading={form.isSubmitting} onPress={form.submit} />}
		>
			<Text tone="muted">{t('auth.codeSent', { phone: formatPhone(phone) })}</Text>
			<CodeField autoFocus label={t('auth.code')} onSubmitEditing={form.submit} {...form.field('code')} />
			<Notice text={form.failure} />
		</Screen>
	)
}

export default Code
