import { Button, Stack, TextField } from '@mui/material'
import { useMutation } from '@tanstack/react-query'
import { useTranslate } from 'react-admin'
import { useDraft } from '../api/drafts.js'
import { useRefresh, useShop } from '../api/hooks.js'

// The id belongs to the text: a retry is stored once, and an edited text is never taken for the earlier one.
const newMessage = (text) => ({ text, clientId: crypto.randomUUID() })

/** The reply field. It empties only once the shop has the message. Enter sends, and Shift+Enter starts a line. */
export const Reply = ({ path }) => {
	const t = useTranslate()
	const call = useShop()
	const refresh = useRefresh()
	const [draft, setDraft, clearDraft] = useDraft(path, { text: '' })

	const { mutate, isPending, error } = useMutation({
		mutationFn: (body) => call('POST', path, { body }),
		onSuccess: () => {
			clearDraft()
			refresh()
		},
	})
	const isBlank = draft.text.trim() === ''
	const send = (event) => {
		event.preventDefault()
		if (!isBlank && !isPending) mutate(draft)
	}

	return (
		<Stack
			component="form"
			direction="row"
			spacing={1}
			onSubmit={send}
			sx={{ p: 2, alignItems: 'start', borderTop: 1, borderColor: 'divider' }}
		>
			<TextField
				label={t('chats.reply')}
				value={draft.text}
				onChange={({ target }) => setDraft(newMessage(target.value))}
				onKeyDown={(event) => event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing && send(event)}
				error={Boolean(error)}
				helperText={error?.message}
				slotProps={{ input: { readOnly: isPending } }}
				margin="none"
				maxRows={6}
				multiline
				autoFocus
			/>
			<Button
				type="submit"
				variant="contained"
				disabled={isBlank}
				loading={isPending}
				sx={{ flex: 'none', height: 40 }}
			>
				{t('chats.send')}
			</Button>
		</Stack>
	)
}
