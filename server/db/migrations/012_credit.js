const people = [
	`alter table staff add column role text not null default 'owner' check (role in ('owner', 'clerk'))`,
	// Null means the shop's ceiling.
	`alter table users add column credit_ceiling integer check (credit_ceiling >= 0)`,
]

const orders = [
	`alter table orders
		add column buyer_name text,
		add column closed_as text check (closed_as in ('returned', 'written_off')),
		add column restocked boolean not null default false,
		add constraint only_returns_restock check (not restocked or closed_as is not distinct from 'returned')`,
	`update orders set buyer_name = full_name from users where users.id = user_id and erased_at is null`,
	`update orders set closed_as = 'written_off' where written_off > 0 and status <> 'cancelled'`,
	`create index orders_due on orders (next_due_on, seq) where next_due_on is not null`,
]

const search = [
	// One transfer has one reference, whatever case or spaces it was typed with.
	`create function reference_key(reference text) returns text language sql immutable parallel safe as $$
		select upper(replace(reference, ' ', ''))
	$$`,
	`create index orders_delivery_phone on orders ((address_snapshot ->> 'phone'))`,
	`create index payments_transaction on payments (reference_key(transaction_id)) where transaction_id is not null`,
	`create index holds_transaction on holds (reference_key(transaction_id))`,
]

const directPayments = [
	`create table direct_payments (
		id uuid primary key default gen_random_uuid(),
		seq bigint generated always as identity,
		order_id uuid not null references orders,
		amount integer not null check (amount > 0),
		channel text not null,
		reference text not null,
		recorded_by text not null references staff,
		created_at timestamptz not null,
		reversed_at timestamptz,
		-- True when the operator's own report of the same transfer reversed it.
		replaced boolean not null default false
	)`,
	`create unique index direct_payments_once on direct_payments (reference_key(reference), channel)
		where reversed_at is null`,
	`create index direct_payments_reference on direct_payments (reference_key(reference))`,
	`create index direct_payments_order on direct_payments (order_id, seq)`,
	`create index direct_payments_at on direct_payments (created_at)`,
	// A return's refund belongs to no payment, so it has no operator.
	`alter table refunds
		add column direct_payment_id uuid unique references direct_payments,
		alter column operator drop not null,
		drop constraint refunds_reason_check,
		add constraint refunds_reason_check check (reason in ('cancelled', 'surplus', 'held', 'returned')),
		drop constraint refunds_status_check,
		add constraint refunds_status_check check (status in ('owed', 'sent', 'withdrawn')),
		drop constraint refunds_queue_reason_check,
		add constraint refunds_queue_reason_check
			check (queue_reason in ('unsupported', 'refused', 'unconfirmed', 'manual'))`,
	`create unique index refunds_one_return on refunds (order_id) where reason = 'returned'`,
]

const ledger = [
	`alter table ledger
		add column direct_payment_id uuid references direct_payments,
		add column author text,
		drop constraint ledger_kind_check,
		add constraint ledger_kind_check check (kind in (
			'applied', 'surplus', 'cancelled', 'held', 'hold_corrected', 'hold_refunded', 'refund_sent', 'written_off',
			'shortfall', 'shortfall_corrected', 'hold_withdrawn',
			'direct', 'direct_reversed', 'refund_withdrawn', 'returned', 'return_refund'
		)),
		drop constraint ledger_amount_check,
		add constraint ledger_amount_check check (amount > 0 or (kind = 'returned' and amount = 0))`,
	`drop index ledger_once`,
	`create unique index ledger_once on ledger (coalesce(refund_id, hold_id, payment_id, direct_payment_id, order_id), kind)`,
]

const auditLog = [
	`alter table audit_log add column old jsonb`,
	`create index audit_log_target on audit_log (target, seq)`,
	// Kept apart from the append-only log, because a reason may name the buyer and must be erased with them.
	`create table staff_reasons (
		log_seq bigint primary key,
		user_id uuid not null references users,
		reason text not null
	)`,
	`create index staff_reasons_user on staff_reasons (user_id)`,
]

export default [...people, ...orders, ...search, ...directPayments, ...ledger, ...auditLog]
