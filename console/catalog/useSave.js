import { useRef } from 'react'
import { useResourceContext } from 'react-admin'
import { useShop } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { changesOf, readForm } from './forms.js'

const startingFrom = (record) => ({ record, key: crypto.randomUUID() })

/**
 * Saves what is typed in a form. Every try goes under one key, so the shop applies one at most. If a try whose reply
 * was lost turns out to be that one, only what was typed since is sent.
 */
export const useSave = (form, opened) => {
	const [{ language }, resource, call] = [useI18n(), useResourceContext(), useShop()]
	const start = useRef(startingFrom(opened))

	const send = (typed) => {
		const { record, key } = start.current
		return record.id
			? call('PATCH', `/staff/${resource}/${record.id}`, { key, body: changesOf(form, record, typed, language) })
			: call('POST', `/staff/${resource}`, { key, body: readForm(form, typed).value })
	}

	return (typed) =>
		send(typed).catch((error) => {
			if (error.body?.code !== 'idempotency_mismatch') throw error
			start.current = startingFrom({ ...start.current.record, ...error.body.saved, id: error.body.id })
			return send(typed)
		})
}
