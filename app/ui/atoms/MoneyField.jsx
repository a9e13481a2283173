import { tidyAmountText } from '@installment-shopping/rules'
import Field from './Field'
import Text from './Text'

const CURRENCY = (
	<Text variant="strong" tone="muted">
		FCFA
	</Text>
)

/** An amount as text. Whatever is not plain digits stays as typed, for the parser to read or refuse. */
const MoneyField = ({ value, onChangeText, ...props }) => (
	<Field
		variant="figure"
		inputMode="numeric"
		autoComplete="off"
		suffix={CURRENCY}
		value={tidyAmountText(value)}
		onChangeText={(text) => onChangeText(tidyAmountText(text))}
		{...props}
	/>
)

export default MoneyField
