export default [
	`alter table holds drop constraint holds_reason_check, add constraint holds_reason_check
		check (reason in ('unknown_reference', 'amount_mismatch', 'paid_twice', 'understated'))`,
]
