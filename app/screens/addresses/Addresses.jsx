import { StyleSheet } from 'react-native'
import { useAddressesQuery } from '../../api/addressesApi'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import AddressLines from '../../ui/AddressLines'
import Badge from '../../ui/atoms/Badge'
import Button from '../../ui/atoms/Button'
import Card from '../../ui/atoms/Card'
import Icon from '../../ui/atoms/Icon'
import EmptyState from '../../ui/EmptyState'
import Screen from '../../ui/Screen'
import WaitingScreen from '../../ui/WaitingScreen'

/** The buyer's addresses, the default first. Each opens its form. */
const Addresses = ({ navigation }) => {
	const { t } = useI18n()
	const query = useAddressesQuery()
	const title = t('addresses.title')
	if (!query.data) return <WaitingScreen title={title} query={query} />
	return (
		<Screen
			title={title}
			footer={
				<Button icon="plus" title={t('addresses.add')} onPress={() => navigation.navigate(ROUTES.ADDRESS_FORM)} />
			}
		>
			{query.data.length === 0 ? (
				<EmptyState icon="location-dot" title={t('addresses.empty')} text={t('addresses.emptyHint')} />
			) : null}
			{query.data.map((address) => (
				<Card
					key={address.id}
					onPress={() => navigation.navigate(ROUTES.ADDRESS_FORM, { addressId: address.id })}
					style={styles.card}
				>
					<AddressLines address={address} lines={3} />
					{address.isDefault ? <Badge title={t('addresses.default')} tone="accent" /> : null}
					<Icon name="chevron-right" size={14} tone="muted" />
				</Card>
			))}
		</Screen>
	)
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } })

export default Addresses
