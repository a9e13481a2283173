import { LIMITS } from '@installment-shopping/rules'
import { StyleSheet } from 'react-native'
import Field from './Field'

const CODE_IN_TEXT = new RegExp(`(?:^|\\D)(\\d{${LIMITS.codeLength}})(?!\\d)`)

/**
 * The one-time code, in one real input so that paste, autofill and screen readers all work. Of a pasted SMS it keeps
 * the code.
 */
const CodeField = ({ onChangeText, ...props }) => (
	<Field
		variant="figure"
		inputMode="numeric"
		autoComplete="one-time-code"
		placeholder="······"
		inputStyle={styles.code}
		onChangeText={(text) => onChangeText(CODE_IN_TEXT.exec(text)?.[1] ?? text)}
		{...props}
	/>
)

const styles = StyleSheet.create({ code: { fontSize: 28, letterSpacing: 12, textAlign: 'center' } })

export default CodeField
