export default [
	`create extension if not exists unaccent`,
	`create extension if not exists pg_trgm`,
	// Words without case or accents. Letters and digits are apart, so "128go" and "128 Go" are the same two words.
	`create function split_words(content text) returns text[] language sql immutable parallel safe
	return array(
		select found[1] from regexp_matches(lower(unaccent('unaccent', content)), '[[:alpha:]]{1,50}|[0-9]{1,50}', 'g') found
	)`,
	// The French stemmer keeps the plural of "frigos" and "bijoux", so that is taken off first.
	`create function stem_word(word text) returns text language sql immutable parallel safe
	return coalesce((ts_lexize('french_stem', regexp_replace(word, '(?<=..)[sx]$', '')))[1], word)`,
	// Each word and its stem, after the name of their field. The index then knows where a word is, and how common.
	`create function index_words(field text, content text) returns tsvector language sql immutable parallel safe
	return array_to_tsvector(array(
		select field || ':' || form from unnest(split_words(content)) word, unnest(array[word, stem_word(word)]) form
	))`,
	`alter table categories add column search_words tsvector generated always as (index_words('name', name)) stored`,
	`alter table products drop column search_words, add column keywords text not null default ''`,
	`alter table products add column search_words tsvector generated always as (
		index_words('name', name) || index_words('keyword', keywords) || index_words('text', description)
			|| array_to_tsvector(array['category:' || category_id::text])
	) stored`,
	`create index products_search on products using gin (search_words) with (fastupdate = off)`,
	// The words that a misspelt one can be corrected to. One that no product has any more finds nothing, and can stay.
	`create table vocabulary (word text primary key)`,
	`create index vocabulary_trigrams on vocabulary using gin (word gin_trgm_ops) with (fastupdate = off)`,
	`create function vocabulary_in(words tsvector) returns setof text language sql immutable
	begin atomic
		select substring(entry from '^(?:name|keyword|text):(\\D{3,})$') from unnest(tsvector_to_array(words)) entry;
	end`,
	`create function extend_vocabulary() returns trigger language plpgsql as $$
	begin
		insert into vocabulary select word from vocabulary_in(new.search_words) word
		where word is not null order by word on conflict do nothing;
		return null;
	end $$`,
	`create trigger products_vocabulary after insert or update of name, keywords, description on products
		for each row execute function extend_vocabulary()`,
	`create trigger categories_vocabulary after insert or update of name on categories
		for each row execute function extend_vocabulary()`,
	`insert into vocabulary select distinct word
		from (select search_words from products union all select search_words from categories) as indexed,
			vocabulary_in(search_words) word
		where word is not null`,
	`analyze products, vocabulary`,
]
