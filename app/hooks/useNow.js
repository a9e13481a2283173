import { SECOND } from '@installment-shopping/rules'
import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'
import { selectClockOffset } from '../store/settings'

/** The shop's time in epoch milliseconds, renewed at each interval. */
export const useNow = (interval = 10 * SECOND) => {
	const offset = useSelector(selectClockOffset)
	const [deviceTime, setDeviceTime] = useState(Date.now)
	useEffect(() => {
		const timer = setInterval(() => setDeviceTime(Date.now()), interval)
		return () => clearInterval(timer)
	}, [interval])
	return deviceTime + offset
}
