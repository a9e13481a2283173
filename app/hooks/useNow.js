import { SECOND } from '@installment-shopping/rules'
import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'
import { selectClockOffset } from '../store/settings'

/** The shop's time in epoch milliseconds, renewed at each whole interval of its clock, so at 23:59:00 and at midnight. */
export const useNow = (interval = 10 * SECOND) => {
	const offset = useSelector(selectClockOffset)
	const [deviceTime, setDeviceTime] = useState(Date.now)
	useEffect(() => {
		let timer
		const waitForTick = () => {
			timer = setTimeout(tick, interval - ((Date.now() + offset) % interval))
		}
		const tick = () => {
			setDeviceTime(Date.now())
			waitForTick()
		}
		waitForTick()
		return () => clearTimeout(timer)
	}, [interval, offset])
	return deviceTime + offset
}
