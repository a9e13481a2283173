import { StyleSheet } from 'react-native'
import Badge from './atoms/Badge'
import Fill from './atoms/Fill'
import Row from './atoms/Row'
import Text from './atoms/Text'

/** An amount, a line about it, and its `badge`: an installment, a payment or a refund. */
const StatusRow = ({ title, detail, badge, style, children }) => (
	<Row accessible style={[styles.row, style]}>
		<Fill>
			<Text variant="strong">{title}</Text>
			<Text variant="caption" tone="muted">
				{detail}
			</Text>
		</Fill>
		{badge ? <Badge {...badge} /> : null}
		{children}
	</Row>
)

const styles = StyleSheet.create({ row: { minHeight: 36 } })

export default StatusRow
