import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack, Typography } from '@mui/material'
import { useTranslate } from 'react-admin'

/** Asks before a change. Only its own buttons and Escape close it, so a stray click loses nothing typed in it. */
export const Question = ({ title, text, confirm, color, isBusy, onConfirm, onClose, children }) => {
	const submit = (event) => {
		event.preventDefault()
		onConfirm()
	}
	return (
		<Dialog open fullWidth onClose={(event, reason) => reason === 'escapeKeyDown' && onClose()}>
			<form noValidate onSubmit={submit}>
				<DialogTitle>{title}</DialogTitle>
				<DialogContent>
					<Stack spacing={2}>
						<Typography>{text}</Typography>
						{children}
					</Stack>
				</DialogContent>
				<DialogActions sx={{ p: 2 }}>
					<Button onClick={onClose}>{useTranslate()('common.back')}</Button>
					<Button type="submit" variant="contained" color={color} disabled={isBusy}>
						{confirm}
					</Button>
				</DialogActions>
			</form>
		</Dialog>
	)
}
