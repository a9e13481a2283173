import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useI18n } from '../../hooks/useI18n'
import { SIZE, SPACE } from '../../theme'
import AddressLines from '../../ui/AddressLines'
import Button from '../../ui/atoms/Button'
import Card from '../../ui/atoms/Card'
import Icon from '../../ui/atoms/Icon'
import ConfirmDialog from '../../ui/ConfirmDialog'

/** The delivery address, with a dialog to choose another or add one. */
const DeliveryAddress = ({ addresses, address, onChoose, onAdd, disabled }) => {
	const { t } = useI18n()
	const [isOpen, setIsOpen] = useState(false)
	const closeAnd = (action) => () => {
		setIsOpen(false)
		action()
	}
	return (
		<Card style={styles.card}>
			<AddressLines address={address} lines={2} />
			<Button variant="link" title={t('checkout.change')} disabled={disabled} onPress={() => setIsOpen(true)} />
			<ConfirmDialog visible={isOpen} title={t('checkout.deliverTo')} onDismiss={() => setIsOpen(false)}>
				{addresses.map((option) => (
					<Card
						key={option.id}
						role="radio"
						aria-checked={option.id === address.id}
						onPress={closeAnd(() => onChoose(option))}
						style={styles.card}
					>
						<AddressLines address={option} lines={2} />
						{option.id === address.id ? <Icon name="circle-check" size={20} tone="accent" /> : null}
					</Card>
				))}
				<Button variant="link" icon="plus" title={t('checkout.addAddress')} onPress={closeAnd(onAdd)} />
			</ConfirmDialog>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { flexDirection: 'row', alignItems: 'center', minHeight: SIZE.control, paddingVertical: SPACE.sm },
})

export default DeliveryAddress
