// A browser handles gestures and the keyboard by itself.
export { Fragment as InputRoot } from 'react'
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native'
