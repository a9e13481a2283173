import { trigger } from 'react-native-haptic-feedback'

/** Marks how a payment ended, for a buyer whose eyes are on the operator's prompt. */
export const vibrateOutcome = (succeeded) => trigger(succeeded ? 'notificationSuccess' : 'notificationError')
