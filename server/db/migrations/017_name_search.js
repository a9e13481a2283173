export default [
	// N'Guessan is found as "guessan" and as "nguessan".
	`create function name_words(name text) returns tsvector language sql immutable parallel safe
	return array_to_tsvector(split_words(name || ' ' || translate(name, '''’ʼ', '')))`,
	// Each typed word must start a word of the name. Words hold only letters or digits, so none is query syntax.
	`create function name_query(typed text) returns tsquery language sql immutable parallel safe
	return (select string_agg(word || ':*', ' & ')::tsquery from unnest(split_words(translate(typed, '''’ʼ', ''))) word)`,
	// With a pending list, each search would first read all that was written since the last vacuum.
	`create index users_name on users using gin (name_words(full_name)) with (fastupdate = off)`,
	`create index orders_buyer_name on orders using gin (name_words(buyer_name)) with (fastupdate = off)`,
]
