import { searchSchema, validate } from '@installment-shopping/rules'
import { useEffect, useState } from 'react'
import { useI18n } from '../../hooks/useI18n'

const NONE = { q: '', categoryId: undefined, minPrice: '', maxPrice: '' }
const TYPING_PAUSE = 350

/**
 * The search's filters as `typed`, and as `applied` once typing pauses, so that a keystroke costs no data. While one
 * is wrong, its field says why and the last results stay.
 */
export const useFilters = () => {
	const { problem } = useI18n()
	const [typed, setTyped] = useState(NONE)
	const [applied, setApplied] = useState({})
	const [problems, setProblems] = useState([])

	useEffect(() => {
		const timer = setTimeout(() => {
			const checked = validate(searchSchema, typed)
			setProblems(checked.problems)
			if (checked.problems.length === 0) setApplied(checked.value)
		}, TYPING_PAUSE)
		return () => clearTimeout(timer)
	}, [typed])

	const set = (name) => (value) => setTyped((filters) => ({ ...filters, [name]: value }))
	return {
		typed,
		applied,
		set,
		clear: () => setTyped(NONE),
		isFiltering: Object.values(typed).some(Boolean),
		/** The props that tie a field atom to a filter. */
		field: (name) => ({
			value: typed[name],
			onChangeText: set(name),
			error: problem(problems.find(({ field }) => field === name)),
		}),
	}
}
