export default [
	// Times are milliseconds of real time, which is what an operator's rate limit counts.
	`create table operator_paces (
		operator text primary key,
		last_slot double precision not null,
		slowdown integer not null default 1,
		slowed_at double precision not null default 0
	)`,
	`alter table payments
		add column action_expires_at timestamptz,
		add column start_unanswered boolean not null default false,
		-- True once an expired order no longer waits for an answer about this payment.
		add column expiry_checked boolean not null default false`,
	`alter table refunds
		add column refusal_reason text
			check (refusal_reason in ('shop_balance', 'wallet_unavailable', 'not_allowed', 'other')),
		add column operator_note text`,
]
