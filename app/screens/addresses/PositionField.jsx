import { useState } from 'react'
import { readPosition } from '../../device/location'
import { useI18n } from '../../hooks/useI18n'
import Button from '../../ui/atoms/Button'
import Notice from '../../ui/Notice'

/** An address's optional `{ lat, lng }`, read from the device on request. */
const PositionField = ({ value: { lat, lng }, onChange }) => {
	const { t } = useI18n()
	const [{ isReading, problem }, setReading] = useState({})
	const read = async () => {
		setReading({ isReading: true })
		const reading = await readPosition()
		setReading({ problem: reading.problem })
		if (reading.position) onChange(reading.position)
	}
	if (lat !== null && lng !== null) {
		return (
			<Notice
				tone="success"
				icon="location-dot"
				text={t('addresses.position.added', { latitude: lat.toFixed(5), longitude: lng.toFixed(5) })}
				action={{ title: t('addresses.position.remove'), onPress: () => onChange({ lat: null, lng: null }) }}
			/>
		)
	}
	return (
		<>
			<Notice tone="warning" text={problem && t(`addresses.position.${problem}`)} />
			<Button
				variant="secondary"
				icon="location-crosshairs"
				title={t('addresses.position.use')}
				loading={isReading}
				onPress={read}
			/>
		</>
	)
}

export default PositionField
