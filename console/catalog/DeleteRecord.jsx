import { useResourceContext, useTranslate } from 'react-admin'
import { ActionButton } from '../ui/ActionButton.jsx'

/** Deletes a row of the list, after asking. */
export const DeleteRecord = ({ id, name }) => {
	const t = useTranslate()
	const resource = useResourceContext()
	return (
		<ActionButton
			size="small"
			variant="text"
			color="error"
			method="DELETE"
			path={`/staff/${resource}/${id}`}
			question={{ title: t('remove.title', { name }), text: t(`${resource}.removal`), confirm: t('remove.confirm') }}
			doneText={() => t('remove.done')}
		>
			{t('ra.action.delete')}
		</ActionButton>
	)
}
