import { useRef, useState } from 'react'
import { useLocation } from 'react-router'
import { openDraft } from '../api/drafts.js'
import { useShop } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { findChanges, pickDifferences, readForm, toTyped } from './fields.js'

const startFrom = (record) => ({ record, key: crypto.randomUUID(), edits: {} })

// An edited field keeps the value that it was edited from. The other fields show the record as it is now.
const resume = (draft, current) => {
	const untouched = Object.entries(current).filter(([name]) => !(name in draft.edits))
	return { ...draft, record: { ...draft.record, ...Object.fromEntries(untouched) } }
}

/**
 * Keeps a form's edits as a draft, and saves them to `path`, or to `path/id` once the record has an id. `isNew` says
 * that it must be created first. The record is read once: a refresh must not move the stock that was seen.
 */
export const useEditing = ({ form, record: current, path, isNew }) => {
	const { language } = useI18n()
	const { pathname } = useLocation()
	const call = useShop()
	const [draft] = useState(() => openDraft(pathname))
	const [first] = useState(() => (draft.read() ? resume(draft.read(), current) : startFrom(current)))
	const [initialValues] = useState(() => ({ ...toTyped(form, first.record, language), ...first.edits }))
	const state = useRef(first)

	const hasEdits = () => Object.keys(state.current.edits).length > 0

	const keep = (typed) => {
		state.current.edits = pickDifferences(toTyped(form, state.current.record, language), typed)
		if (hasEdits()) draft.write(state.current)
		else draft.clear()
	}

	const send = (typed) => {
		const { record, key } = state.current
		if (isNew && !record.id) return call('POST', path, { key, body: readForm(form, typed).value })
		const body = findChanges(form, record, typed, language)
		return call('PATCH', record.id ? `${path}/${record.id}` : path, { key, body })
	}

	// Every try goes under one key, so the shop applies one at most. If a try whose reply was lost turns out to be
	// that one, only what was typed since is sent.
	const sendAfterLostReply = (typed, { id, saved }) => {
		state.current = startFrom({ ...state.current.record, ...saved, id })
		keep(typed)
		return send(typed)
	}

	const save = async (typed) => {
		const saved = await send(typed).catch((error) => {
			if (error.body?.code !== 'idempotency_mismatch') throw error
			return sendAfterLostReply(typed, error.body)
		})
		draft.clear()
		return saved
	}

	const [isResumed] = useState(hasEdits)
	return { initialValues, isResumed, hasEdits, keep, save, discard: draft.clear }
}
