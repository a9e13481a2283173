import { LIMITS, plainText } from '@installment-shopping/rules'
import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { RADIUS, SIZE, SPACE, themedStyles, useTheme } from '../../theme'
import Text from './Text'

const CODE_IN_TEXT = new RegExp(`(?:^|\\D)(\\d{${LIMITS.codeLength}})(?!\\d)`)
const POSITIONS = [...Array(LIMITS.codeLength).keys()]

// Of a pasted SMS, only the code is kept.
const readDigits = (typed) => {
	const text = plainText(typed)
	return CODE_IN_TEXT.exec(text)?.[1] ?? text.replace(/\D/g, '').slice(0, LIMITS.codeLength)
}

/** The one-time code, a box for each digit. One unseen input covers them, so paste, autofill and screen readers work. */
const CodeField = ({ label, value, error, onChangeText, onBlur, ...props }) => {
	const styles = useStyles()
	const { mode } = useTheme()
	const [isFocused, setIsFocused] = useState(false)
	const activePosition = isFocused ? Math.min(value.length, LIMITS.codeLength - 1) : null
	const blur = () => {
		setIsFocused(false)
		onBlur?.()
	}
	return (
		<View style={styles.field}>
			<View>
				<View aria-hidden style={styles.boxes}>
					{POSITIONS.map((position) => (
						<View
							key={position}
							style={[styles.box, error && styles.invalid, position === activePosition && styles.active]}
						>
							<Text variant="headline">{value[position]}</Text>
						</View>
					))}
				</View>
				<TextInput
					aria-label={label}
					aria-invalid={Boolean(error)}
					inputMode="numeric"
					autoComplete="one-time-code"
					keyboardAppearance={mode}
					caretHidden
					value={value}
					onChangeText={(typed) => onChangeText(readDigits(typed))}
					onFocus={() => setIsFocused(true)}
					onBlur={blur}
					style={[StyleSheet.absoluteFill, styles.input]}
					{...props}
				/>
			</View>
			{error ? (
				<Text role="alert" aria-live="polite" tone="danger">
					{error}
				</Text>
			) : null}
		</View>
	)
}

const useStyles = themedStyles(({ colors, surface }) => ({
	field: { gap: SPACE.xs },
	boxes: { flexDirection: 'row', gap: SPACE.sm },
	box: {
		...surface,
		flex: 1,
		minHeight: SIZE.control,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADIUS.sm,
	},
	active: { borderColor: colors.accent, borderWidth: 2 },
	invalid: { borderColor: colors.danger },
	// iOS sends no touch to a fully transparent view. Tiny text puts the caret at the end, wherever the tap lands.
	input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}))

export default CodeField
