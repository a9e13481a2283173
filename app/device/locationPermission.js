import { PermissionsAndroid, Platform } from 'react-native'
import Geolocation from 'react-native-geolocation-service'

/** Asks for the location while the app is in use. An approximate one is enough. */
export const askForLocation = async () => {
	if (Platform.OS === 'ios') return (await Geolocation.requestAuthorization('whenInUse')) === 'granted'
	const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS
	const answers = await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION])
	return Object.values(answers).includes(PermissionsAndroid.RESULTS.GRANTED)
}
