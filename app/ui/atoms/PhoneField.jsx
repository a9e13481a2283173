import { COUNTRY_CODE } from '@installment-shopping/rules'
import { tidyPhoneText } from '../../helpers/phoneText'
import Field from './Field'
import Text from './Text'

/** A number behind a fixed +225. It has no length limit, which would cut a pasted number into another one. */
const PhoneField = ({ value, onChangeText, ...props }) => (
	<Field
		variant="figure"
		inputMode="tel"
		autoComplete="tel"
		prefix={
			<Text variant="figure" tone="muted">
				{COUNTRY_CODE}
			</Text>
		}
		value={tidyPhoneText(value)}
		onChangeText={(text) => onChangeText(tidyPhoneText(text))}
		{...props}
	/>
)

export default PhoneField
