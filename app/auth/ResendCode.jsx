import { SECOND } from '@installment-shopping/rules'
import { useEffect, useState } from 'react'
import { useRequestCodeMutation } from '../api/accountApi'
import { useI18n } from '../hooks/useI18n'
import Button from '../ui/atoms/Button'
import Notice from '../ui/Notice'

// It counts towards a moment, since timers stop while the buyer is away reading the SMS.
const useCountdown = (firstWait) => {
	const [end, setEnd] = useState(() => Date.now() + firstWait * SECOND)
	const [seconds, setSeconds] = useState(firstWait)
	useEffect(() => {
		const timer = setInterval(() => setSeconds(Math.max(0, Math.ceil((end - Date.now()) / SECOND))), SECOND / 2)
		return () => clearInterval(timer)
	}, [end])
	const restart = (wait) => {
		setEnd(Date.now() + wait * SECOND)
		setSeconds(wait)
	}
	return [seconds, restart]
}

/** Asks for another code, once the server's wait is over. `firstWait` is in seconds. */
const ResendCode = ({ phone, firstWait, onSent }) => {
	const { t, failure } = useI18n()
	const [seconds, restart] = useCountdown(firstWait)
	const [requestCode, { isLoading, isSuccess, error }] = useRequestCodeMutation()
	const resend = async () => {
		const reply = await requestCode({ phone })
		if (reply.error?.code === 'code_too_soon') restart(reply.error.retryAfter)
		if (!reply.data) return
		restart(reply.data.resendIn)
		onSent()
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
			<Notice tone="success" text={isSuccess && t('auth.resent')} />
			<Notice text={error && failure(error)} />
		</>
	)
}

export default ResendCode
