import {
	after,
	categorySchema,
	DAY,
	formatAmount,
	offerSchema,
	parseAmount,
	productSchema,
	validate,
} from '@installment-shopping/rules'

// Each kind of field, from a record's value to what is typed and back. Text that cannot be read goes on as it is,
// so that the schema names the cause.
const AS_IS = { show: (value) => value, read: (value) => value ?? undefined }
const OPTIONAL = { show: (value) => value, read: (value) => value || null }
const TEXT = { show: (value) => value, read: (text) => text ?? '' }
const AMOUNT = { show: formatAmount, read: AS_IS.read }
const WHOLE = { show: String, read: (text) => parseAmount(text).value ?? (text || undefined) }
const PERCENT = {
	show: (value, language) => value.toLocaleString(language),
	read: (text) => text?.replace(',', '.').replace(/\s*%\s*$/, '') || undefined,
}
const COUNTS = { show: (counts) => counts.join(', '), read: (text) => text?.split(/[\s,;]+/).filter(Boolean) ?? [] }
// Côte d'Ivoire keeps UTC all year, and the browser's own zone must play no part.
const MOMENT = {
	show: (moment) => new Date(moment).toISOString().slice(0, 16),
	read: (text) => (text ? `${text}Z` : undefined),
}

/** What the product form holds. The stock travels with the figure that it was changed from. */
export const PRODUCT_FORM = {
	schema: productSchema,
	fields: {
		name: TEXT,
		categoryId: TEXT,
		description: TEXT,
		imageUrls: AS_IS,
		cashPrice: AMOUNT,
		stock: WHOLE,
		active: AS_IS,
		creditMarkupPct: PERCENT,
		minDownPct: PERCENT,
		allowedDailyDays: COUNTS,
		allowedMonthlyMonths: COUNTS,
	},
	blank: () => ({ imageUrls: [], active: true }),
	complete: (changes, opened) => ('stock' in changes ? { ...changes, stockSeen: opened.stock } : changes),
}

/** What the category form holds. */
export const CATEGORY_FORM = {
	schema: categorySchema,
	fields: { name: TEXT, sortOrder: WHOLE },
	blank: () => ({ sortOrder: 0 }),
}

/** What the offer form holds. A new offer runs for a week from now. */
export const OFFER_FORM = {
	schema: offerSchema,
	fields: { title: TEXT, productId: OPTIONAL, imageUrl: OPTIONAL, startsAt: MOMENT, endsAt: MOMENT },
	blank: (now) => ({ startsAt: now, endsAt: after(now, 7 * DAY) }),
}

const mapFields = ({ fields }, convert) =>
	Object.fromEntries(Object.entries(fields).map(([name, kind]) => [name, convert(kind, name)]))

/** A record as its form first shows it. */
export const typedOf = (form, record, language) =>
	mapFields(form, ({ show }, name) => (name in record ? show(record[name], language) : null))

/** What was typed, as the rules' `{ value, problems }`. */
export const readForm = (form, typed) =>
	validate(
		form.schema,
		mapFields(form, ({ read }, name) => read(typed[name])),
	)

/** Only the fields that differ from the record as it was opened, so that a colleague's other changes stand. */
export const changesOf = (form, opened, typed, language) => {
	const before = readForm(form, typedOf(form, opened, language)).value
	const entries = Object.entries(readForm(form, typed).value)
	const changes = Object.fromEntries(
		entries.filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])),
	)
	return form.complete?.(changes, opened) ?? changes
}
