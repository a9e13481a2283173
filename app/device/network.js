import NetInfo from '@react-native-community/netinfo'

// By default NetInfo keeps calling a Google address. Only our own server's answer matters here.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Tells when the device gains or loses its network. Returns the function that stops it. */
export const watchNetwork = (onChange) => NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false))
