import { formatAmount, formatPhone, parseAmount, validate } from '@installment-shopping/rules'

// A form is `{ schema, fields, blank }`, and each of its fields is one of the kinds below. A kind turns a record's value
// into text (`show`) and back (`read`). Text that cannot be read goes on as it is, so that the schema names the cause.

export const AS_IS = { show: (value) => value, read: (value) => value ?? undefined }
export const OPTIONAL = { show: (value) => value, read: (value) => value || null }
export const TEXT = { show: (value) => value, read: (text) => text ?? '' }
export const PHONE = { show: (phone) => phone && formatPhone(phone), read: (text) => text?.trim() || null }
export const AMOUNT = { show: formatAmount, read: (text) => text || undefined }
export const INTEGER = { show: String, read: (text) => parseAmount(text).value ?? (text || undefined) }
export const PERCENT = {
	show: (value, language) => value.toLocaleString(language),
	read: (text) => text?.replace(',', '.').replace(/\s*%\s*$/, '') || undefined,
}
export const COUNTS = {
	show: (counts) => counts.join(', '),
	read: (text) => text?.split(/[\s,;]+/).filter(Boolean) ?? [],
}
// Côte d'Ivoire keeps UTC all year, and the browser's own zone must play no part.
export const MOMENT = {
	show: (moment) => new Date(moment).toISOString().slice(0, 16),
	read: (text) => (text ? `${text}Z` : undefined),
}

const mapFields = ({ fields }, convert) =>
	Object.fromEntries(Object.entries(fields).map(([name, kind]) => [name, convert(kind, name)]))

/** A record as its form first shows it. */
export const toTyped = (form, record, language) => {
	const shown = form.prepare?.(record) ?? record
	return mapFields(form, ({ show }, name) => (shown[name] === undefined ? null : show(shown[name], language)))
}

/** What was typed, as the rules' `{ value, problems }`. */
export const readForm = (form, typed) =>
	validate(
		form.schema,
		mapFields(form, ({ read }, name) => read(typed[name])),
	)

/** The entries of `after` that differ from those of `before`. A blank is the same as no value. */
export const pickDifferences = (before, after) =>
	Object.fromEntries(
		Object.entries(after).filter(([name, value]) => JSON.stringify(value ?? '') !== JSON.stringify(before[name] ?? '')),
	)

/** Only the fields that differ from the record as it was opened, so that a colleague's other changes stand. */
export const findChanges = (form, opened, typed, language) => {
	const before = readForm(form, toTyped(form, opened, language)).value
	const changes = pickDifferences(before, readForm(form, typed).value)
	return form.complete?.(changes, opened) ?? changes
}
