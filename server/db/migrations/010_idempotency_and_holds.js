export default [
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
