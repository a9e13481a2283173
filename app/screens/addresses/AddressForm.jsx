import { addressSchema } from '@installment-shopping/rules'
import { useSelector } from 'react-redux'
import { useAddAddressMutation } from '../../api/addressesApi'
import { useForm } from '../../hooks/useForm'
import { useWords } from '../../hooks/useWords'
import { selectUser } from '../../store/user'
import Button from '../../ui/atoms/Button'
import Field from '../../ui/atoms/Field'
import PhoneField from '../../ui/atoms/PhoneField'
import Notice from '../../ui/Notice'
import Screen from '../../ui/Screen'

/** Adds a delivery address, then goes back. */
const AddressForm = ({ navigation }) => {
	const { t } = useWords()
	const user = useSelector(selectUser)
	const [addAddress] = useAddAddressMutation()
	const form = useForm({
		schema: addressSchema,
		initialValues: { label: '', city: '', commune: '', landmark: '', phone: user.phone },
		onSubmit: async (address) => {
			await addAddress(address).unwrap()
			navigation.goBack()
		},
	})
	const field = (name) => ({ label: t(`addresses.fields.${name}`), ...form.field(name) })
	return (
		<Screen
			title={t('addresses.newTitle')}
			footer={
				<>
					<Notice text={form.failure} />
					<Button title={t('common.save')} loading={form.isSubmitting} onPress={form.submit} />
				</>
			}
		>
			<Field {...field('label')} />
			<Field {...field('city')} />
			<Field {...field('commune')} />
			<Field multiline {...field('landmark')} />
			<PhoneField {...field('phone')} />
		</Screen>
	)
}

export default AddressForm
