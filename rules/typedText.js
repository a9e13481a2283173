/** Undoes what keyboards and pasting add unseen: wide digits, direction marks and odd spaces. */
export const plainText = (text) =>
	String(text ?? '')
		.normalize('NFKC')
		.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
		.replace(/\s+/g, ' ')
		.trim()

/** The shape in which every parser turns input down. */
export const refused = (code, details) => ({ problem: { code, ...details } })
