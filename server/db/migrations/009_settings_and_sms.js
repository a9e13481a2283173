export default [
	`alter table shop
		add column seller_name text not null default 'Petit à Petit',
		add column seller_phone text,
		add column seller_address text not null default '',
		add column min_app_version text not null default '0.1.0',
		add column credit_ceiling integer not null default 1000000 check (credit_ceiling >= 0),
		add column credit_while_late boolean not null default false,
		add column late_sms boolean not null default true,
		add column daily_new_number_codes integer not null default 5000`,
	// The number and the text are not stored: both are read when the SMS is sent.
	`create table sms_queue (
		seq bigint generated always as identity primary key,
		user_id uuid not null references users,
		kind text not null,
		details jsonb not null,
		send_at timestamptz not null
	)`,
	`create index sms_queue_due on sms_queue (send_at)`,
	`create index sms_queue_user on sms_queue (user_id)`,
	`create unique index sms_queue_one_late on sms_queue (user_id) where kind = 'late'`,
	`create index notifications_unread on notifications (user_id) where not read`,
	`create index notifications_expiring on notifications (created_at) where kind in ('reminder', 'late', 'offer')`,
	`create index notifications_offer on notifications (tag) where kind = 'offer'`,
	// A late notice now names the last day that it covers, and counts as read once that day is paid.
	`update notifications
		set details = details || jsonb_build_object('dueDate', (created_at at time zone 'UTC' - interval '23:59')::date)
		where kind = 'late' and not read`,
	`update notifications set read = true from orders
		where orders.id = order_id and kind in ('reminder', 'late') and not read
			and (next_due_on > (details ->> 'dueDate')::date) is not false`,
	// Credits that are already late had no next notice, or one up to a month away.
	`insert into alarms (order_id, kind, due_at)
		select id, 'late', (next_due_on + time '23:59') at time zone 'UTC' from orders where next_due_on is not null
		on conflict (order_id, kind) do update set due_at = excluded.due_at`,
]
