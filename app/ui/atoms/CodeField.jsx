import { StyleSheet } from 'react-native'
import Field from './Field'

/** The one-time code, in one real input so that paste, autofill and screen readers all work. */
const CodeField = (props) => (
	<Field
		variant="figure"
		inputMode="numeric"
		autoComplete="one-time-code"
		placeholder="······"
		inputStyle={styles.code}
		{...props}
	/>
)

const styles = StyleSheet.create({ code: { fontSize: 28, letterSpacing: 12, textAlign: 'center' } })

export default CodeField
