import Fill from './atoms/Fill'
import Text from './atoms/Text'

/** An address as a courier would read it. */
const AddressLines = ({ address: { label, city, commune, landmark }, lines }) => (
	<Fill>
		<Text variant="strong">{label}</Text>
		<Text variant="caption" tone="muted" numberOfLines={lines}>{`${city}, ${commune} · ${landmark}`}</Text>
	</Fill>
)

export default AddressLines
