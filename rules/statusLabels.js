// No imports: the demo's page, which has no build, loads this file as it is.

/** What buyers and staff both call the status of an order, a credit and an installment, in each language. */
export const STATUS_LABELS = {
	fr: {
		order: {
			awaiting_payment: 'En attente de paiement',
			confirmed: 'Confirmée',
			preparing: 'En préparation',
			out_for_delivery: 'En livraison',
			delivered: 'Livrée',
			cancelled: 'Annulée',
		},
		credit: { active: 'À jour', late: 'En retard', completed: 'Soldé' },
		installment: { upcoming: 'À venir', due: 'À payer', partial: 'Partiel', paid: 'Payé', late: 'En retard' },
	},
	en: {
		order: {
			awaiting_payment: 'Awaiting payment',
			confirmed: 'Confirmed',
			preparing: 'Preparing',
			out_for_delivery: 'Out for delivery',
			delivered: 'Delivered',
			cancelled: 'Cancelled',
		},
		credit: { active: 'Up to date', late: 'Late', completed: 'Completed' },
		installment: { upcoming: 'Upcoming', due: 'Due', partial: 'Partial', paid: 'Paid', late: 'Late' },
	},
}
