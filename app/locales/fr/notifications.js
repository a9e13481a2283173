export default {
	empty: 'Aucune notification',
	emptyHint: 'Le suivi de vos commandes, les rappels de paiement et les offres s’afficheront ici.',
	unread: 'Nouveau',
	readAll: 'Tout marquer comme lu',
	blocked:
		'Les alertes sont coupées. Pour recevoir vos rappels, autorisez les notifications dans les réglages du téléphone.',
	allow: 'Activer les alertes',
	types: { order_status: 'Commandes', reminder: 'Rappels', offer: 'Offres' },
	settings: {
		title: 'Réglage des alertes',
		order_status: 'Paiements et livraisons. Sans alerte, ils restent dans Notifications.',
		reminder: 'Avant chaque versement. Les avis de retard sont toujours envoyés.',
		offer: 'Les nouvelles offres de la boutique.',
	},
	reminder: { title: 'Versement à payer', body: 'Un versement de {{ref}} est à payer le {{dueDate, day}}.' },
}
