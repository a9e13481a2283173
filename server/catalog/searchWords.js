import { sql } from 'kysely'

const MAX_WORD_LENGTH = 50

/** Words without case or accents. They hold only letters and digits, so none can be read as search syntax. */
const wordsOf = (text) => {
	const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/œ/g, 'oe').replace(/æ/g, 'ae')
	return [...new Set(plain.match(/[\p{L}\p{N}]+/gu)?.map((word) => [...word].slice(0, MAX_WORD_LENGTH).join('')))]
}

/** What a product is found by. */
export const searchWordsOf = ({ name, description = '' }) =>
	sql`${wordsOf(`${name} ${description}`).join(' ')}::text::tsvector`

/** The condition that each typed word starts some word of the product, in any order. */
export const matchesWords = (typed) => {
	const prefixes = wordsOf(typed).map((word) => `${word}:*`)
	return prefixes.length > 0 ? sql`search_words @@ ${prefixes.join(' & ')}::text::tsquery` : sql`false`
}
