import { useState } from 'react'
import { session } from './client.js'

// Unsaved work lives in the tab's storage, under its author's name. It outlasts a change of language, a reload and an
// ended session, and a colleague who signs in does not see it.

/** Reads, writes and clears the signed-in person's draft of that name. */
export const openDraft = (name) => {
	const key = `draft ${session.read()?.username} ${name}`
	return {
		read: () => JSON.parse(sessionStorage.getItem(key)),
		write: (value) => sessionStorage.setItem(key, JSON.stringify(value)),
		clear: () => sessionStorage.removeItem(key),
	}
}

/** State that is kept as a draft: `[value, setValue, clear]`. Its name must not change while it is mounted. */
export const useDraft = (name, initial) => {
	const [draft] = useState(() => openDraft(name))
	const [value, setValue] = useState(() => draft.read() ?? initial)
	const write = (next) => {
		draft.write(next)
		setValue(next)
	}
	const clear = () => {
		draft.clear()
		setValue(initial)
	}
	return [value, write, clear]
}
