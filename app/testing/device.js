// Stands in for the phone's native modules, with each library's own mock where it ships one.
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'))
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('react-native-edge-to-edge', () => ({ SystemBars: () => null }))
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))
jest.mock('@d11/react-native-fast-image', () => require('react-native').Image)
jest.mock('react-native-pager-view', () => require('react-native').View)
jest.mock('react-native-geolocation-service', () => ({
	requestAuthorization: jest.fn(),
	getCurrentPosition: jest.fn(),
}))
jest.mock('../device/language', () => ({ deviceLanguage: jest.fn(() => 'en') }))
jest.mock('react-native-keychain', () => require('./keychain').nativeKeychain)

// Notifee's own JavaScript runs, with its checks of each call, over a stand-in for the system's tray.
require('react-native').NativeModules.NotifeeApiModule = require('./tray').nativeNotifee

// As on Hermes.
delete Intl.PluralRules
