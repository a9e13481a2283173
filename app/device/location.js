import Geolocation from 'react-native-geolocation-service'
import { askForLocation } from './locationPermission'

const PERMISSION_DENIED = 1
const ONE_READING = {
	enableHighAccuracy: true,
	timeout: 15_000,
	maximumAge: 10_000,
	// Use the GPS even if the buyer declines Google's offer of better accuracy.
	forceRequestLocation: true,
}

/** Reads the position once. Gives `{ position: { lat, lng } }` or `{ problem: 'denied' | 'failed' }`, and never throws. */
export const readPosition = async () => {
	try {
		if (!(await askForLocation())) return { problem: 'denied' }
		const { coords } = await new Promise((resolve, reject) =>
			Geolocation.getCurrentPosition(resolve, reject, ONE_READING),
		)
		return { position: { lat: coords.latitude, lng: coords.longitude } }
	} catch (error) {
		return { problem: error?.code === PERMISSION_DENIED ? 'denied' : 'failed' }
	}
}
