import { addressSchema } from '@installment-shopping/rules'
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useAddressesQuery, useSaveAddressMutation } from '../../api/addressesApi'
import { newIdempotencyKey } from '../../helpers/idempotencyKey'
import { useForm } from '../../hooks/useForm'
import { useLeaveGuard } from '../../hooks/useLeaveGuard'
import { useI18n } from '../../hooks/useI18n'
import { selectUser } from '../../store/user'
import Field from '../../ui/atoms/Field'
import PhoneField from '../../ui/atoms/PhoneField'
import ConfirmDialog from '../../ui/ConfirmDialog'
import EmptyState from '../../ui/EmptyState'
import FormFooter from '../../ui/FormFooter'
import Screen from '../../ui/Screen'
import SwitchRow from '../../ui/SwitchRow'
import WaitingScreen from '../../ui/WaitingScreen'
import DeleteAddress from './DeleteAddress'
import PositionField from './PositionField'

const BLANK = { label: '', city: '', commune: '', landmark: '', lat: null, lng: null, isDefault: false }

const Form = ({ address, canBecomeDefault }) => {
	const { t } = useI18n()
	const [saveAddress] = useSaveAddressMutation()
	const [key] = useState(newIdempotencyKey)
	const form = useForm({
		schema: addressSchema,
		initialValues: address,
		onSubmit: async (fields) => {
			const { error } = await saveAddress({ ...fields, id: address.id, key })
			// An earlier try was saved but its reply was lost, and the buyer has edited the form since.
			if (error?.code === 'idempotency_mismatch') await saveAddress({ ...fields, id: error.id }).unwrap()
			else if (error) throw error
			guard.leave()
		},
	})
	const guard = useLeaveGuard(form.dirty)
	const field = (name) => ({ label: t(`addresses.fields.${name}`), ...form.field(name) })
	return (
		<Screen
			title={t(address.id ? 'addresses.editTitle' : 'addresses.newTitle')}
			action={address.id ? <DeleteAddress address={address} onDeleted={guard.leave} /> : null}
			footer={<FormFooter form={form} />}
		>
			{['label', 'city', 'commune'].map((name) => (
				<Field key={name} autoCapitalize="words" placeholder={t(`addresses.examples.${name}`)} {...field(name)} />
			))}
			<Field multiline placeholder={t('addresses.examples.landmark')} {...field('landmark')} />
			<PhoneField {...field('phone')} />
			<PositionField
				value={form.values}
				onChange={(position) => form.setValues((values) => ({ ...values, ...position }), false)}
			/>
			{canBecomeDefault ? (
				<SwitchRow
					title={t('addresses.makeDefault')}
					value={form.values.isDefault}
					onChange={(isDefault) => form.setFieldValue('isDefault', isDefault)}
				/>
			) : null}
			<ConfirmDialog {...guard.question} />
		</Screen>
	)
}

/** Adds a delivery address, or edits or deletes the one named, then goes back. */
const AddressForm = ({ route }) => {
	const { t } = useI18n()
	const addressId = route.params?.addressId
	const phone = useSelector((state) => selectUser(state)?.phone)
	const query = useAddressesQuery(undefined, { refetchOnMountOrArgChange: false })
	// The form keeps the address that it opened with, so that a refresh cannot take it from under the typing.
	const [address, setAddress] = useState(addressId ? null : { ...BLANK, phone })
	const listed = query.data?.find(({ id }) => id === addressId)
	if (!address && listed) setAddress(listed)

	if (address) return <Form address={address} canBecomeDefault={!address.isDefault && query.data?.length > 0} />
	if (!query.data) return <WaitingScreen title={t('addresses.editTitle')} query={query} />
	return (
		<Screen title={t('addresses.editTitle')}>
			<EmptyState icon="location-dot" title={t('addresses.gone')} />
		</Screen>
	)
}

export default AddressForm
