export default [
	`alter table audit_log add column idempotency_key text`,
	`create unique index audit_log_idempotency on audit_log (author, idempotency_key) where idempotency_key is not null`,
	`alter table refunds add column taken_by text references staff, add column taken_at timestamptz`,
]
