import { StyleSheet, View } from 'react-native'

/** Takes the room that its siblings leave. */
const Fill = ({ style, ...props }) => <View style={[styles.fill, style]} {...props} />

const styles = StyleSheet.create({ fill: { flex: 1 } })

export default Fill
