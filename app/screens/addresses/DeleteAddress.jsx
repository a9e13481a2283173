import { useState } from 'react'
import { useDeleteAddressMutation } from '../../api/addressesApi'
import { useI18n } from '../../hooks/useI18n'
import IconButton from '../../ui/atoms/IconButton'
import ConfirmDialog from '../../ui/ConfirmDialog'

/** Deletes an address, after a question. */
const DeleteAddress = ({ address: { id, label }, onDeleted }) => {
	const { t, failure } = useI18n()
	const [isAsking, setIsAsking] = useState(false)
	const [deleteAddress, { isLoading, error }] = useDeleteAddressMutation()
	const remove = async () => {
		const reply = await deleteAddress(id)
		// A 404 follows a first try whose reply was lost.
		if (reply.error && reply.error.status !== 404) return
		setIsAsking(false)
		onDeleted()
	}
	return (
		<>
			<IconButton icon="trash" tone="danger" label={t('addresses.delete.action')} onPress={() => setIsAsking(true)} />
			<ConfirmDialog
				visible={isAsking}
				title={t('addresses.delete.question', { label })}
				text={t('addresses.delete.text')}
				failure={error && failure(error)}
				confirm={{ title: t('addresses.delete.confirm'), loading: isLoading, onPress: remove }}
				onDismiss={() => setIsAsking(false)}
			/>
		</>
	)
}

export default DeleteAddress
