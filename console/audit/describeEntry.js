import { formatAmount, formatPhone } from '@installment-shopping/rules'

const RESOURCES = { product: 'products', category: 'categories', offer: 'offers', settings: 'settings' }
// Their values are ids or file names, which say nothing to a reader.
const OPAQUE_FIELDS = ['categoryId', 'productId', 'imageUrl', 'imageUrls']
const MAX_TEXT_LENGTH = 80

const formatValue = (field, value, { t, moment, language }) => {
	if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no')
	if (typeof value === 'number')
		return Number.isInteger(value) ? formatAmount(value, language) : value.toLocaleString(language)
	if (!value?.length) return t('audit.blank')
	if (Array.isArray(value)) return value.join(', ')
	if (field === 'startsAt' || field === 'endsAt') return moment(value)
	if (field === 'sellerPhone') return formatPhone(value)
	return t('audit.quoted', { text: value.length > MAX_TEXT_LENGTH ? `${value.slice(0, MAX_TEXT_LENGTH)}…` : value })
}

/** One line for each field of a catalogue or settings edit. Entries from before old values were kept have none. */
const describeChanges = (resource, { details, old }, i18n) => {
	// The stock moves by the difference that staff typed, so their own two figures are the true ones.
	const before = { ...old, ...('stockSeen' in details && { stock: details.stockSeen }) }
	const fields = Object.keys(old ?? details).filter((field) => field !== 'stockSeen')
	return fields.map((field) => {
		const label = i18n.t(`resources.${resource}.fields.${field}`)
		if (OPAQUE_FIELDS.includes(field)) return i18n.t('audit.replaced', { label })
		const to = formatValue(field, details[field], i18n)
		if (!(field in before)) return i18n.t('audit.set', { label, to })
		return i18n.t('audit.changed', { label, from: formatValue(field, before[field], i18n), to })
	})
}

const formatCeiling = (ceiling, { t, money }) => (ceiling === null ? t('audit.shopCeiling') : money(ceiling))

const describeCeilings = (from, to, i18n) =>
	i18n.t('audit.changed', {
		label: i18n.t('columns.ceiling'),
		from: formatCeiling(from, i18n),
		to: formatCeiling(to, i18n),
	})

/** Extra sentences for the actions that have more to say. */
const NOTES = {
	'order.status': ({ details: { refund }, old }, { t, money }) => [
		old && t('audit.wasStatus', { status: t(`status.${old.status}`) }),
		refund > 0 && t('audit.toRefund', { amount: money(refund) }),
	],
	'order.undoDelivery': ({ old }, { t, day }) => [t('audit.wasDelivered', { day: day(old.deliveredOn) })],
	'order.return': ({ details: { refund, restock, balance } }, { t, money }) => [
		t('audit.toRefund', { amount: money(refund) }),
		balance > 0 && t('audit.dropped', { amount: money(balance) }),
		t(restock ? 'audit.restocked' : 'audit.notRestocked'),
	],
	'order.writeOff': ({ old }, i18n) => [old && describeCeilings(old.creditCeiling, 0, i18n)],
	'buyer.ceiling': ({ details, old }, i18n) => [describeCeilings(old.creditCeiling, details.creditCeiling, i18n)],
	'refund.take': ({ details: { from } }, { t }) => [from && t('audit.takenFrom', { name: from })],
	'refund.sent': ({ details: { isShared } }, { t }) => [isShared && t('audit.sharedTransfer')],
}

/** A log entry in words: a `sentence`, and `notes` that give old values and the reason. */
export const describeEntry = (entry, i18n) => {
	const { t, money } = i18n
	const { author, action, target, details, old, order, buyer, targetName, reason } = entry
	const [subject, verb] = action.split('.')
	const amount = details.amount ?? entry.amount
	const sentence = t(`audit.actions.${action}`, {
		...details,
		_: `${author}: ${action}`,
		author,
		target,
		oldPhone: old?.phone,
		ref: order?.ref ?? t('audit.noOrder'),
		buyer: buyer?.fullName || t('audit.unknownBuyer'),
		name: details.name ?? details.title ?? targetName ?? t('audit.deleted'),
		amount: amount ? money(amount, details.currency) : t('audit.balance'),
		status: details.status && t(`status.${details.status}`),
		channel: details.channel && t(`columns.channels.${details.channel}`),
	})
	const notes = [
		...(verb === 'change' && subject in RESOURCES ? describeChanges(RESOURCES[subject], entry, i18n) : []),
		...(NOTES[action]?.(entry, i18n) ?? []),
		subject === 'staff' && details.role && t(`audit.roles.${details.role}`),
		reason && t('audit.reason', { reason }),
	]
	return { sentence, notes: notes.filter(Boolean) }
}
