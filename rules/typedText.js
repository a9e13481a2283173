// Unicode's own classes for what draws nothing: direction marks, joiners, soft hyphens, variation selectors, fillers.
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu

/** Matches a text in which nothing can be seen. */
export const BLANK_TEXT = /^[\s\p{Cf}\p{Default_Ignorable_Code_Point}]+$/u

/** Undoes what keyboards and pasting add unseen: wide digits, invisible characters and odd spaces. */
export const plainText = (text) =>
	String(text ?? '')
		.normalize('NFKC')
		.replace(INVISIBLE, '')
		.replace(/\s+/g, ' ')
		.trim()

/** The shape in which every parser turns input down. */
export const refused = (code, details) => ({ problem: { code, ...details } })
