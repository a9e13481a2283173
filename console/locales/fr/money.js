export default {
	refunds: {
		queued: {
			tab: 'À envoyer à la main',
			hint: 'Prenez un remboursement en charge avant de le payer, pour que personne d’autre ne le paie. Retrouvez le payeur par la transaction dans le portail de l’opérateur, ou convenez d’un portefeuille avec le client. Envoyez l’argent, puis notez le transfert ici.',
			empty: 'Aucun remboursement à envoyer.',
		},
		automatic: {
			tab: 'Automatiques',
			hint: 'La boutique les envoie elle-même. Ne les payez pas à la main.',
			empty: 'Aucun remboursement automatique en cours.',
		},
		sent: {
			tab: 'Envoyés',
			hint: 'Les remboursements partis, à la main ou automatiquement.',
			empty: 'Aucun remboursement envoyé.',
		},
		reason: { cancelled: 'Commande annulée', surplus: 'Payé trop tard ou en trop', held: 'Somme retenue' },
		queueReason: {
			unsupported: 'L’opérateur ne peut pas le renvoyer automatiquement.',
			refused: 'L’opérateur a refusé de le renvoyer.',
			unconfirmed: 'Peut-être déjà parti. Vérifiez le portail avant de payer.',
		},
		mine: 'À vous de le payer',
		theirs: '%{name} s’en charge. Ne le payez pas.',
		take: {
			action: 'Prendre en charge',
			done: 'Ce remboursement est à vous. Envoyez l’argent, puis notez le transfert.',
		},
		giveBack: {
			action: 'Libérer',
			title: 'Libérer ce remboursement ?',
			text: 'Seulement si vous n’avez rien envoyé : quelqu’un d’autre le paiera.',
			confirm: 'Je n’ai rien envoyé',
			done: 'Le remboursement est de nouveau à prendre.',
		},
		takeOver: {
			action: 'Reprendre',
			title: 'Reprendre ce remboursement à %{name} ?',
			text: '%{name} a peut-être envoyé l’argent sans l’avoir encore noté. Demandez-lui, ou vérifiez le portefeuille qui sert à payer, avant tout envoi. Sinon, le client pourrait être remboursé deux fois.',
			confirm: 'Oui, le reprendre',
			done: 'Ce remboursement est à vous. Ne le payez que s’il n’est pas parti.',
		},
		record: {
			action: 'Noter le transfert',
			title: 'Remboursement de %{amount}',
			text: 'Ce formulaire n’envoie pas d’argent. Faites d’abord le transfert chez l’opérateur. Le client sera informé qu’il est remboursé.',
			mayHaveGone:
				'La boutique a tenté ce remboursement sans obtenir de confirmation. S’il figure dans le portail de l’opérateur, n’envoyez rien : notez son identifiant. Sinon, le client serait remboursé deux fois.',
			transferId: 'Identifiant du transfert',
			confirm: 'Marquer comme envoyé',
			done: 'Remboursement noté.',
		},
	},
	payments: {
		unresolved: {
			tab: 'Non résolus',
			hint: 'Toujours en attente après 72 heures : la boutique n’interroge plus l’opérateur d’elle-même.',
			empty: 'Aucun paiement non résolu.',
		},
		pending: {
			tab: 'Tous en attente',
			hint: 'Seule la réponse de l’opérateur change le statut d’un paiement. Redemander ne débite personne.',
			empty: 'Aucun paiement en attente.',
		},
		kind: { cash_full: 'Comptant', down_payment: 'Acompte', installment: 'Versement' },
		ask: 'Redemander à l’opérateur',
		answer: 'Statut après la réponse de l’opérateur : %{status}',
	},
	holds: {
		hint: 'L’opérateur a prélevé ces sommes, mais elles ne correspondent à aucun paiement. Elles restent retenues jusqu’à leur remboursement, ou jusqu’à ce que l’opérateur corrige le montant.',
		empty: 'Aucune somme retenue.',
		reason: {
			unknown_reference: 'Référence inconnue',
			amount_mismatch: 'Autre montant que celui demandé',
			paid_twice: 'Payé deux fois',
			understated: 'Reste d’un montant corrigé après son remboursement',
		},
		refund: {
			action: 'Rembourser',
			title: 'Rembourser %{amount} ?',
			text: 'La somme retourne au portefeuille qui a payé. Si l’opérateur ne peut pas la renvoyer, il faudra le faire à la main, depuis Remboursements. C’est définitif.',
			confirm: 'Oui, rembourser',
			done: 'Remboursement lancé. Suivez-le dans Remboursements.',
		},
	},
	ledger: {
		title: 'Exporter les écritures',
		hint: 'Chaque mouvement d’argent, avec la référence de l’opérateur. Les deux jours sont inclus, à l’heure de Côte d’Ivoire. Le fichier s’ouvre dans un tableur français.',
		from: 'Du',
		to: 'Au',
		download: 'Télécharger le CSV',
	},
}
