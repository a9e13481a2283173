import { Button, Stack, TextField } from '@mui/material'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslate } from 'react-admin'
import { useShop } from '../api/hooks.js'

// Outside the page, so that a draft outlives a look at an order, or a session that ends while it is typed.
const drafts = new Map()

// The id belongs to the words: a retry is stored once, and edited words are never taken for the earlier ones.
const draftOf = (text) => ({ text, clientId: crypto.randomUUID() })

/** The reply field. It empties only once the shop has the message. Enter sends, and Shift+Enter starts a line. */
export const Reply = ({ path }) => {
	const [t, call, queryClient] = [useTranslate(), useShop(), useQueryClient()]
	const [draft, setDraft] = useState(() => drafts.get(path) ?? draftOf(''))
	const write = (text) => setDraft(drafts.set(path, draftOf(text)).get(path))

	const { mutate, isPending, error } = useMutation({
		mutationFn: (body) => call('POST', path, { body }),
		onSuccess: (message, sent) => {
			if (drafts.get(path) === sent) write('')
			queryClient.invalidateQueries({ queryKey: ['chats'] })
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
				onChange={({ target }) => write(target.value)}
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
