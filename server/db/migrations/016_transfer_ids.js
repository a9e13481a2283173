export default [
	// Not unique: one transfer can pay two refunds, once staff confirm it.
	`create index refunds_transfer on refunds (upper(regexp_replace(transfer_id, '\\s', '', 'g')))`,
]
