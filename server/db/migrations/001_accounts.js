export default [
	`create table shop (
		only_row boolean primary key default true check (only_row),
		mode text not null check (mode in ('demo', 'live'))
	)`,
	`create table rate_windows (
		key text primary key,
		hits timestamptz[] not null,
		expires_at timestamptz not null
	)`,
	`create table users (
		id uuid primary key default gen_random_uuid(),
		phone text,
		full_name text not null default '',
		preferred_operator text,
		notify_orders boolean not null default true,
		notify_reminders boolean not null default true,
		notify_offers boolean not null default true,
		language text not null,
		push_token text,
		created_at timestamptz not null,
		deletion_requested_at timestamptz,
		erased_at timestamptz
	)`,
	`create unique index users_phone on users (phone) where deletion_requested_at is null`,
	`create index users_to_erase on users (phone) where deletion_requested_at is not null and erased_at is null`,
	`create table sign_in_codes (
		phone_key text primary key,
		code_hash text not null,
		expires_at timestamptz not null
	)`,
	`create table sessions (
		token_hash text primary key,
		user_id uuid not null references users,
		last_used_at timestamptz not null
	)`,
	`create index sessions_user on sessions (user_id)`,
	`create table addresses (
		id uuid primary key default gen_random_uuid(),
		seq bigint generated always as identity,
		user_id uuid not null references users,
		label text not null,
		city text not null,
		commune text not null,
		landmark text not null,
		phone text not null,
		lat double precision,
		lng double precision,
		is_default boolean not null default false
	)`,
	`create index addresses_user on addresses (user_id)`,
	`create unique index addresses_one_default on addresses (user_id) where is_default`,
]
