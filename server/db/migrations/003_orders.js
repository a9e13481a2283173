export default [
	`create table orders (
		id uuid primary key default gen_random_uuid(),
		seq bigint generated always as identity unique,
		ref text not null unique,
		user_id uuid not null references users,
		idempotency_key text,
		product_id uuid not null references products,
		product_name text not null,
		product_image_url text,
		unit_price integer not null,
		qty integer not null check (qty > 0),
		mode text not null check (mode in ('cash', 'credit')),
		address_id uuid not null,
		address_snapshot jsonb,
		cash_total integer not null,
		credit_total integer,
		down_payment integer,
		frequency text check (frequency in ('daily', 'monthly')),
		count integer,
		status text not null check (status in
			('awaiting_payment', 'confirmed', 'preparing', 'out_for_delivery', 'delivered', 'cancelled')),
		cancel_reason text,
		timeline jsonb not null,
		paid_total integer not null default 0 check (paid_total >= 0),
		written_off integer not null default 0 check (written_off >= 0),
		delivered_on date,
		-- These two follow from the other columns, and are kept so that lists can filter on them.
		next_due_on date,
		in_history boolean not null default false,
		created_at timestamptz not null,
		constraint no_overpayment check (paid_total + written_off <= coalesce(credit_total, cash_total)),
		constraint credit_has_terms check (
			num_nonnulls(credit_total, down_payment, frequency, count) = case mode when 'credit' then 4 else 0 end
		)
	)`,
	`create index orders_user on orders (user_id, in_history, seq)`,
	`create unique index orders_idempotency on orders (user_id, idempotency_key)`,
	`create index orders_status on orders (status, seq)`,
	`create index orders_unpaid on orders (user_id) where status = 'awaiting_payment'`,
	// Apart from the orders, so that the daily jobs never hold a lock that a payment waits for.
	`create table alarms (
		order_id uuid not null references orders,
		kind text not null check (kind in ('reminder', 'late')),
		due_at timestamptz not null,
		primary key (order_id, kind)
	)`,
	`create index alarms_due on alarms (kind, due_at)`,
]
