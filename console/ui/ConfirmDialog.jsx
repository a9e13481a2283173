import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack, Typography } from '@mui/material'
import { useMutation } from '@tanstack/react-query'
import { useId, useState } from 'react'
import { useTranslate } from 'react-admin'
import { useRefresh } from '../api/hooks.js'

/** A dialog's state. The page is read again before it opens, so that the amounts which it names are true. */
export const useDialog = () => {
	const [isOpen, setIsOpen] = useState(false)
	const { mutate, isPending } = useMutation({ mutationFn: useRefresh(), onSettled: () => setIsOpen(true) })
	return { isOpen, isOpening: isPending, open: () => mutate(), close: () => setIsOpen(false) }
}

/** Asks before a change. Only its own buttons and Escape close it, so a stray click loses nothing typed in it. */
export const ConfirmDialog = ({ title, text, confirm, color, isBusy, onConfirm, onClose, children }) => {
	const t = useTranslate()
	const titleId = useId()
	const submit = (event) => {
		event.preventDefault()
		onConfirm()
	}
	return (
		<Dialog
			open
			fullWidth
			scroll="body"
			aria-labelledby={titleId}
			onClose={(event, reason) => reason === 'escapeKeyDown' && onClose()}
		>
			<form noValidate onSubmit={submit}>
				<DialogTitle id={titleId}>{title}</DialogTitle>
				<DialogContent>
					<Stack spacing={2}>
						<Typography>{text}</Typography>
						{children}
					</Stack>
				</DialogContent>
				<DialogActions sx={{ p: 2 }}>
					<Button onClick={onClose}>{t('common.back')}</Button>
					<Button type="submit" variant="contained" color={color} disabled={isBusy}>
						{confirm}
					</Button>
				</DialogActions>
			</form>
		</Dialog>
	)
}
