import { STATUS_LABELS } from '@installment-shopping/rules'

export default {
	scopes: { current: 'En cours', history: 'Historique' },
	empty: 'Aucune commande pour le moment',
	emptyHint: {
		current: 'Suivez ici vos livraisons et vos versements.',
		history: 'Vos commandes arrivent ici une fois livrées et payées, ou annulées.',
	},
	browse: 'Voir les produits',

	status: STATUS_LABELS.fr.order,
	steps: { confirmed: 'Confirmée', preparing: 'Préparation', out_for_delivery: 'En route', delivered: 'Livrée' },
	stepDone: '{{title}} : étape atteinte',
	stepAhead: '{{title}} : pas encore',
	credit: STATUS_LABELS.fr.credit,
	installment: STATUS_LABELS.fr.installment,

	total: 'Total',
	toPay: 'À payer',
	balance: 'Reste à payer',
	paidInFull: 'Payé en totalité',
	writtenOff: 'Offert par la boutique',
	repayment: 'Remboursement du crédit',
	paidOf: '{{paid, amount}} payés sur {{total, amount}}',
	reserved: 'Payez d’ici {{minutes}} min, sinon la commande est annulée.',
	arrears_one: '1 versement en retard : {{amount, money}}.',
	arrears_other: '{{count}} versements en retard : {{amount, money}}.',
	payArrears: 'Payer le retard',
	payNext: 'Payer le prochain : {{amount, money}}',
	payAmount: 'Payer un autre montant',

	schedule: {
		title: 'Échéancier',
		progress: 'Payés : {{paid}} sur {{total}}',
		number: 'N° {{index}}',
		on: '{{day, day}}',
		around: 'vers le {{day, day}}',
		paidSoFar: '{{paidAmount, amount}} payés',
		estimated: 'Ces dates sont estimées. Elles sont fixées le jour de la livraison.',
		seeAll: 'Voir les {{total}} versements',
	},
	payments: {
		title: 'Paiements',
		none: 'Aucun paiement pour le moment',
		notKept: 'Les paiements s’affichent dès que la boutique répond. Ce téléphone ne les conserve pas.',
		seeAll: 'Voir les {{total}} paiements',
	},
	refund: {
		title: 'Remboursements',
		status: { owed: 'En cours', sent: 'Remboursé' },
		why: {
			cancelled: 'La commande a été annulée.',
			surplus: 'Vous avez payé plus que nécessaire.',
			held: 'Le montant débité ne correspondait pas au paiement.',
		},
		state: {
			owed: '{{amount, money}} seront remboursés sur le portefeuille qui a payé.',
			sent: '{{amount, money}} ont été remboursés sur le portefeuille qui a payé.',
		},
	},

	itemAndDelivery: 'Article et livraison',
	placedOn: 'Commandé le',
	phone: 'Téléphone',
	help: 'Aide sur cette commande',
	contactSupport: 'Contacter le service client',
	cancel: {
		action: 'Annuler la commande',
		question: 'Annuler {{ref}} ?',
		refund: 'Les {{amount, money}} déjà payés seront remboursés sur le portefeuille qui a payé.',
		nothingPaid: 'Vous n’avez rien payé. L’article est remis en vente.',
		pending: 'Un paiement est en attente : ne le validez pas. S’il aboutit, il sera remboursé.',
		confirm: 'Oui, annuler',
		keep: 'Garder ma commande',
		done: 'Commande annulée',
	},
	cancelled: {
		buyer: 'Vous avez annulé cette commande.',
		staff: 'La boutique a annulé cette commande. Le service client peut vous dire pourquoi.',
		unpaid: 'Cette commande a été annulée, faute de paiement dans les 30 minutes.',
		account_deleted: 'Cette commande a été annulée à la suppression du compte.',
	},
}
