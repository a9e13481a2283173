import { memo, useState } from 'react'
import { TextInput, View } from 'react-native'
import { SIZE, SPACE, themedStyles, TYPE, useTheme } from '../../theme'
import Row from './Row'
import Text from './Text'

const Heading = memo(({ label, hint, isBroken }) => (
	<Row spread>
		<Text tone="muted">{label}</Text>
		{hint ? (
			<Text role={isBroken ? 'alert' : undefined} variant="caption" tone={isBroken ? 'danger' : 'muted'}>
				{hint}
			</Text>
		) : null}
	</Row>
))

/**
 * A labelled input with its error under it. `prefix` and `suffix` sit inside the frame, and `hint` by the label. An
 * error that only repeats the hint turns the hint red.
 */
const Field = ({ label, hint, error, prefix, suffix, variant = 'input', onBlur, style, inputStyle, ...props }) => {
	const styles = useStyles()
	const { colors, mode } = useTheme()
	const [isFocused, setIsFocused] = useState(false)
	const blur = () => {
		setIsFocused(false)
		onBlur?.()
	}
	return (
		<View style={[styles.field, style]}>
			<Heading label={label} hint={hint} isBroken={Boolean(error) && error === hint} />
			<Row style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
				{prefix}
				<TextInput
					aria-label={label}
					aria-invalid={Boolean(error)}
					keyboardAppearance={mode}
					placeholderTextColor={colors.muted}
					cursorColor={colors.accent}
					onFocus={() => setIsFocused(true)}
					onBlur={blur}
					style={[styles.input, styles[variant], props.multiline && styles.multiline, inputStyle]}
					{...props}
				/>
				{suffix}
			</Row>
			{error && error !== hint ? (
				<Text role="alert" aria-live="polite" tone="danger">
					{error}
				</Text>
			) : null}
		</View>
	)
}

// A line height would push the text off centre in an iOS input.
const withoutLineHeight = ({ fontFamily, fontSize }) => ({ fontFamily, fontSize })

const useStyles = themedStyles(({ colors, surface }) => ({
	field: { gap: SPACE.xs },
	frame: { ...surface, paddingHorizontal: SPACE.md },
	focused: { borderColor: colors.accent },
	invalid: { borderColor: colors.danger },
	input: {
		...withoutLineHeight(TYPE.input),
		flex: 1,
		minWidth: 0,
		minHeight: SIZE.control - 2,
		padding: 0,
		color: colors.text,
	},
	figure: withoutLineHeight(TYPE.figure),
	multiline: { minHeight: 88, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}))

export default Field
