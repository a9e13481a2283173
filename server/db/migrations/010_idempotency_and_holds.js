const idempotencyKeys = [
	`create table idempotency_keys (
		-- A buyer's id, or a staff member's username.
		owner text not null,
		scope text not null,
		key text not null,
		target text not null default '',
		body jsonb not null,
		record_id text not null,
		primary key (owner, scope, key)
	)`,
	`insert into idempotency_keys (owner, scope, key, record_id, body)
		select user_id, 'order', idempotency_key, orders.id, jsonb_strip_nulls(jsonb_build_object(
			'productId', product_id, 'qty', qty, 'addressId', address_id, 'mode', mode,
			'expectedTotal', coalesce(credit_total, cash_total),
			'frequency', frequency, 'count', count, 'downPayment', down_payment
		))
		from orders join users on users.id = user_id
		where idempotency_key is not null and erased_at is null`,
	`insert into idempotency_keys (owner, scope, key, record_id, body)
		select user_id, 'payment', idempotency_key, payments.id, jsonb_build_object(
			'orderId', order_id, 'installmentId', installment_id, 'kind', kind, 'amount', amount,
			'operator', operator, 'walletNumber', wallet_number
		)
		from payments join users on users.id = user_id
		where idempotency_key is not null and erased_at is null`,
	`insert into idempotency_keys (owner, scope, key, record_id, body, target)
		select author, 'staff', idempotency_key, target, details,
			case when action like '%.add' then action else action || ' ' || target end
		from audit_log where idempotency_key is not null`,
	`alter table orders drop column idempotency_key`,
	`alter table payments drop column idempotency_key`,
	`alter table audit_log drop column idempotency_key`,
]

const corrections = [
	`create table statements (
		operator text not null,
		reference text not null,
		transaction_id text,
		payment_id uuid references payments,
		amount bigint not null,
		currency text not null
	)`,
	`create unique index statements_once on statements (operator, reference, coalesce(transaction_id, ''))`,
	// A transaction may now have many holds, so the rest of a corrected amount needs no reference of its own.
	`drop index holds_once`,
	`update holds set reference = regexp_replace(reference, '/rest$', '') where reason = 'understated'`,
	`create index holds_reference on holds (operator, reference)`,
	`create unique index holds_one_open on holds (operator, reference, coalesce(transaction_id, ''), currency)
		where status in ('held', 'short')`,
	`alter table holds
		drop constraint holds_status_check,
		add constraint holds_status_check check (status in ('held', 'refunded', 'short', 'corrected')),
		drop constraint holds_reason_check,
		add constraint holds_reason_check
			check (reason in ('unknown_reference', 'amount_mismatch', 'paid_twice', 'understated', 'overstated'))`,
	`alter table refunds
		drop constraint refunds_status_check,
		add constraint refunds_status_check check (status in ('owed', 'sent', 'withdrawn')),
		drop constraint one_sender,
		add constraint one_sender check (status <> 'owed' or num_nonnulls(queue_reason, next_try_at) = 1)`,
	`alter table ledger drop constraint ledger_kind_check, add constraint ledger_kind_check check (kind in (
		'applied', 'surplus', 'cancelled', 'held', 'hold_corrected', 'hold_refunded', 'refund_sent', 'written_off',
		'hold_withdrawn', 'shortfall', 'shortfall_corrected'
	))`,
]

const limits = [`alter table payments add column is_other_wallet boolean not null default false`]

export default [...idempotencyKeys, ...corrections, ...limits]
