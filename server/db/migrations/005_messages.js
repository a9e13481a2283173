export default [
	`create table notifications (
		id uuid primary key default gen_random_uuid(),
		seq bigint generated always as identity,
		user_id uuid not null references users,
		-- The words are made from these two when read, in the buyer's language of the day.
		kind text not null,
		details jsonb not null,
		order_id uuid,
		tag text,
		read boolean not null default false,
		created_at timestamptz not null
	)`,
	`create index notifications_user on notifications (user_id, seq)`,
	`create unique index notifications_once on notifications (user_id, tag) where tag is not null`,
	`create table chat_messages (
		seq bigint generated always as identity primary key,
		user_id uuid not null references users,
		author text not null check (author in ('buyer', 'agent')),
		client_id text not null,
		text text not null,
		order_ref text,
		created_at timestamptz not null,
		unique (user_id, author, client_id)
	)`,
	`create index chat_messages_user on chat_messages (user_id, seq)`,
	`create table conversations (
		user_id uuid primary key references users,
		last_message_seq bigint not null,
		unanswered boolean not null,
		-- One number that sorts the unanswered first, then the most recent.
		seq bigint generated always as (last_message_seq + unanswered::int * 1000000000000000) stored unique
	)`,
	// Socket.IO's adapter passes events too large for NOTIFY through this table.
	`create table socket_attachments (
		id bigserial unique,
		created_at timestamptz default now(),
		payload bytea
	)`,
]
