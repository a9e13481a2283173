import { SECOND } from '@installment-shopping/rules'
import { useLayoutEffect, useState } from 'react'
import { useDispatch } from 'react-redux'
import { useRequestCodeMutation } from '../api/accountApi'
import { useI18n } from '../hooks/useI18n'
import { codeSent } from '../store/signIn'
import Button from '../ui/atoms/Button'
import Notice from '../ui/Notice'

// It counts towards a moment, since timers stop while the buyer is away reading the SMS.
const useSecondsUntil = (moment) => {
	const [seconds, setSeconds] = useState(0)
	useLayoutEffect(() => {
		const update = () => setSeconds(Math.max(0, Math.ceil((moment - Date.now()) / SECOND)))
		update()
		const timer = setInterval(update, SECOND / 2)
		return () => clearInterval(timer)
	}, [moment])
	return seconds
}

/** Asks for another code, once the server's wait is over. `firstWarning` is what the server said of the first code. */
const ResendCode = ({ phone, firstResendAt, firstWarning, onSent }) => {
	const { t, failure } = useI18n()
	const dispatch = useDispatch()
	const [resendAt, setResendAt] = useState(firstResendAt)
	const seconds = useSecondsUntil(resendAt)
	const [requestCode, { isUninitialized, isLoading, isSuccess, error }] = useRequestCodeMutation()
	const resend = async () => {
		const reply = await requestCode({ phone })
		if (reply.data) onSent()
		const wait = reply.data?.resendIn ?? (reply.error.hasLiveCode && reply.error.retryAfter)
		if (wait) setResendAt(dispatch(codeSent(phone, wait)).payload.resendAt)
	}
	return (
		<>
			<Button
				variant="link"
				title={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
				disabled={seconds > 0}
				loading={isLoading}
				onPress={resend}
			/>
			<Notice tone="warning" text={isUninitialized && seconds > 0 && firstWarning} />
			<Notice tone="success" text={isSuccess && t('auth.resent')} />
			<Notice text={error && failure(error)} />
		</>
	)
}

export default ResendCode
