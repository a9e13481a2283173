import { sql } from 'kysely'
import { LIMITS, plainText } from '#rules'

const MAX_WORDS = 12
// A cursor holds the rank of its product before the product's `seq`.
const RANK_STEP = 1e15

const inField = (field, { word, stem }) => [`'${field}:${word}':*`, `'${field}:${stem}'`]
const inCategory = ({ categoryIds }) => categoryIds.map((id) => `'category:${id}'`)
const inNameOrKeywords = (term) => [...inField('name', term), ...inField('keyword', term)]

// Where every typed word must be, from the best match to the least. Each rank includes the one before it.
const RANKS = [
	({ stem }) => [`'name:${stem}'`],
	(term) => [...inNameOrKeywords(term), ...inCategory(term)],
	(term) => [...inNameOrKeywords(term), ...inCategory(term), ...inField('text', term)],
]

// At 0.4, "smartfone" and "parfun" are corrected and "voiture" is not. `<%` adds a long word that is also half typed.
// Words far behind the best one are left out, or "electromenajer" would also find "électronique".
const nearWords = sql`union select word from (
	select word, score, max(score) over () as best
	from vocabulary, similarity(word, regexp_replace(typed, 's$', '')) as score
	where typed ~ '^\\D{4,}$' and length(word) >= length(typed) - 2
		and ((word % typed and score >= 0.4) or (length(typed) > 6 and typed <% word))
	order by score desc, word limit 5
) as near where score > best - 0.1`

/** For each typed word, the terms that can stand for it. Words hold only letters or digits, so none is query syntax. */
const readTerms = async (db, text, { withNearWords }) => {
	const { rows } = await sql`
		select typed, word, stem, ts_lexize('french_stem', typed) = '{}' or typed = 'a' as is_small,
			array(
				select id::text from categories where search_words @@ format('%L:* | %L', 'name:' || word, 'name:' || stem)::tsquery
			) as category_ids
		from unnest((split_words(${plainText(text)}))[:${sql.lit(MAX_WORDS)}]) with ordinality as words (typed, position),
			lateral (select typed as word ${withNearWords ? nearWords : sql``}) as forms, stem_word(word) as stem
		order by position`.execute(db)
	// Small words are ignored. With nothing else, the last one is the start of a word: "par" is on its way to "parfum".
	const kept = rows.every(({ isSmall }) => isSmall) ? rows.slice(-1) : rows.filter(({ isSmall }) => !isSmall)
	return [...new Set(kept.map(({ typed }) => typed))].map((word) => kept.filter(({ typed }) => typed === word))
}

const toTsQuery = (words, rank) => words.map((terms) => `(${terms.flatMap(RANKS[rank]).join(' | ')})`).join(' & ')

/** Reads rank after rank until the page is full, so descriptions are searched only when names are not enough. */
const readRanks = async (products, words, from) => {
	const rows = []
	for (let rank = from.rank; rank < RANKS.length && words.length > 0 && rows.length <= LIMITS.pageSize; rank++) {
		const tsQuery = toTsQuery(words, rank) + (rank > 0 ? ` & !(${toTsQuery(words, rank - 1)})` : '')
		const found = await products
			.where(sql`search_words @@ ${tsQuery}::text::tsquery`)
			.$if(rank === from.rank && from.seq > 0, (query) => query.where('seq', '<', from.seq))
			// `+ 0` keeps PostgreSQL on the words' index. In the order of `seq`, it reads every product to find a rare word.
			.orderBy(sql`seq + 0`, 'desc')
			.limit(LIMITS.pageSize + 1 - rows.length)
			.execute()
		rows.push(...found.map((row) => ({ ...row, rank })))
	}
	return rows
}

const readPage = async (db, products, text, position) => {
	// The ranks of near misses follow those of exact matches.
	const cursorRank = Math.floor(position / RANK_STEP)
	const withNearWords = cursorRank >= RANKS.length
	const firstRank = withNearWords ? RANKS.length : 0
	const words = await readTerms(db, text, { withNearWords })
	const rows = await readRanks(products, words, { rank: cursorRank - firstRank, seq: position % RANK_STEP })
	const last = rows.length > LIMITS.pageSize && rows[LIMITS.pageSize - 1]
	return {
		items: rows.slice(0, LIMITS.pageSize),
		next: last ? String((firstRank + last.rank) * RANK_STEP + last.seq) : null,
	}
}

/** A page of the `products` query that matches typed text, best first. Near misses are tried when nothing matches. */
export const searchPage = async (db, products, text, cursor) => {
	const page = await readPage(db, products, text, Number(cursor ?? 0))
	return page.items.length > 0 || cursor ? page : readPage(db, products, text, RANKS.length * RANK_STEP)
}
