export default [
	// A number may now have several codes, of which the latest two work.
	`alter table sign_in_codes drop constraint sign_in_codes_pkey, add primary key (phone_key, expires_at)`,
	`create table new_number_codes (
		key text primary key,
		count integer not null,
		expires_at timestamptz not null
	)`,
]
