export default [
	`create table staff (
		username text primary key,
		password_hash text,
		disabled_at timestamptz,
		created_at timestamptz not null
	)`,
	`create table staff_sessions (
		token_hash text primary key,
		username text not null references staff,
		expires_at timestamptz not null
	)`,
	`create table audit_log (
		seq bigint generated always as identity primary key,
		at timestamptz not null,
		author text not null,
		action text not null,
		target text,
		details jsonb not null
	)`,
	`create trigger audit_log_append_only before update or delete or truncate on audit_log
		for each statement execute function refuse_change()`,
]
