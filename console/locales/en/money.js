export default {
	refunds: {
		queued: {
			tab: 'To send by hand',
			hint: 'Take a refund before you pay it, so that nobody else does. Find the payer by the transaction in the operator’s portal, or agree a wallet with the buyer. Send the money, then record the transfer here.',
			empty: 'No refunds to send.',
		},
		automatic: {
			tab: 'Automatic',
			hint: 'The shop is sending these itself. Do not pay them by hand.',
			empty: 'No automatic refund is under way.',
		},
		sent: { tab: 'Sent', hint: 'Refunds that have gone, by hand or automatically.', empty: 'No refund has been sent.' },
		reason: { cancelled: 'Order cancelled', surplus: 'Paid too late or too much', held: 'Held money' },
		queueReason: {
			unsupported: 'The operator cannot return this automatically.',
			refused: 'The operator refused to return it.',
			unconfirmed: 'May already have gone. Check the portal before paying.',
		},
		mine: 'Yours to pay',
		theirs: '%{name} has it. Do not pay it.',
		take: { action: 'Take this refund', done: 'The refund is yours. Send the money, then record the transfer.' },
		giveBack: {
			action: 'Give back',
			title: 'Give this refund back?',
			text: 'Only if you have sent nothing: a colleague will pay it.',
			confirm: 'I have sent nothing',
			done: 'Anyone can now take the refund.',
		},
		takeOver: {
			action: 'Take over',
			title: 'Take this refund from %{name}?',
			text: '%{name} may have sent the money without recording it yet. Ask them, or check the wallet that they pay from, before you send any. Otherwise the buyer could be refunded twice.',
			confirm: 'Yes, take it over',
			done: 'The refund is yours. Pay it only if it has not gone.',
		},
		record: {
			action: 'Record transfer',
			title: 'Refund of %{amount}',
			text: 'This form sends no money. Make the transfer with the operator first. The buyer will be told that it has been sent.',
			mayHaveGone:
				'The shop tried this refund and got no confirmation. If the operator’s portal shows it, send nothing and record its id. Otherwise the buyer would be refunded twice.',
			transferId: 'Transfer id',
			confirm: 'Mark as sent',
			done: 'Refund recorded.',
		},
	},
	payments: {
		unresolved: {
			tab: 'Unresolved',
			hint: 'Still pending after 72 hours, so the shop no longer asks the operator by itself.',
			empty: 'No unresolved payments.',
		},
		pending: {
			tab: 'All pending',
			hint: 'Only the operator’s answer changes a payment’s status. Asking again charges nobody.',
			empty: 'No pending payments.',
		},
		kind: { cash_full: 'Cash', down_payment: 'Down payment', installment: 'Installment' },
		ask: 'Ask the operator again',
		answer: 'Status after the operator’s answer: %{status}',
	},
	holds: {
		hint: 'The operator took this money, but it matches no payment. It stays held until it is refunded, or until the operator corrects the amount.',
		empty: 'No money is held.',
		reason: {
			unknown_reference: 'Unknown reference',
			amount_mismatch: 'Not the amount asked for',
			paid_twice: 'Paid twice',
			understated: 'The rest of an amount corrected after its refund',
		},
		refund: {
			action: 'Refund',
			title: 'Refund %{amount}?',
			text: 'The money returns to the wallet that paid. If the operator cannot return it, it must be sent by hand, from Refunds. This is final.',
			confirm: 'Yes, refund it',
			done: 'Refund started. Follow it in Refunds.',
		},
	},
	ledger: {
		title: 'Export the entries',
		hint: 'Every movement of money, with the operator’s reference. Both days are included, in Côte d’Ivoire time. The file is made for a French spreadsheet.',
		from: 'From',
		to: 'Through',
		download: 'Download CSV',
	},
}
