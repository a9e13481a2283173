import { Button } from '@mui/material'
import { useAction } from '../api/hooks.js'
import { ConfirmDialog, useDialog } from './ConfirmDialog.jsx'

/** A button that sends a change. With a `question` (`{ title, text, confirm }`), it asks first. */
export const ActionButton = ({ method, path, body, doneText, question, disabled, children, ...buttonProps }) => {
	const dialog = useDialog()
	const { mutate, isPending } = useAction({ method, path, doneText })
	const send = () => mutate({ body }, { onSettled: dialog.close })
	return (
		<>
			<Button
				variant="outlined"
				disabled={disabled || isPending}
				loading={dialog.isOpening}
				onClick={question ? dialog.open : send}
				{...buttonProps}
			>
				{children}
			</Button>
			{dialog.isOpen && (
				<ConfirmDialog
					{...question}
					color={buttonProps.color}
					isBusy={isPending}
					onConfirm={send}
					onClose={dialog.close}
				/>
			)}
		</>
	)
}
