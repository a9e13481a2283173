import { Linking, Platform } from 'react-native'

// Apple gives an app its page when it is first published: see docs/phone.md. Until then this opens the App Store.
const LISTING_URL = Platform.select({
	android: 'https://play.google.com/store/apps/details?id=ci.petitapetit.shop',
	ios: 'itms-apps://apps.apple.com',
})

/** Takes the buyer to the latest version of the app. */
export const openUpdate = () => Linking.openURL(LISTING_URL).catch(console.warn)
