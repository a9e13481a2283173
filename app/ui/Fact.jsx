import { memo } from 'react'
import Row from './atoms/Row'
import Text from './atoms/Text'

/** A label and its value on one line of a card. */
const Fact = ({ label, value, tone }) => (
	<Row accessible spread>
		<Text tone="muted">{label}</Text>
		<Text variant="strong" tone={tone}>
			{value}
		</Text>
	</Row>
)

export default memo(Fact)
