export default {
	chats: {
		empty: 'Aucun client n’a encore écrit. Les messages arrivent ici en direct.',
		author: { buyer: 'Client', agent: 'Boutique' },
		noMessages: 'Aucun message. Écrivez le premier : le client sera prévenu dans l’application.',
		older: 'Messages plus anciens',
		reply: 'Votre réponse',
		send: 'Envoyer',
	},
	demo: {
		code: 'Dernier code de connexion',
		noCode: 'Demandez un code dans l’application : il s’affichera ici.',
		texts: 'Autres SMS de la boutique',
		noTexts: 'Aucun pour l’instant. Un crédit en retard ou un paiement direct en envoie un.',
		operators: {
			title: 'Opérateurs',
			up: {
				text: 'Ils répondent à la boutique.',
				action: 'Simuler une panne',
				done: 'Les opérateurs ne répondent plus.',
			},
			down: {
				text: 'Panne : ils ne répondent à aucun appel de la boutique. Vous pouvez toujours décider des paiements ci-dessous.',
				action: 'Terminer la panne',
				done: 'Les opérateurs répondent de nouveau.',
			},
		},
		become: { clerk: 'Continuer comme employé', owner: 'Continuer comme propriétaire' },
		clock: 'Horloge de la boutique',
		jump: { minutes: '+ 31 min', day: '+ 1 jour', days: '+ 31 jours' },
		moved: 'L’horloge a avancé.',
		outcome: { success: 'Réussir', failed: 'Échouer' },
		decided: 'L’opérateur de la démo a répondu.',
		noPayments: 'Aucun. Payez avec un numéro finissant par 0003 pour en décider ici.',
		openApp: 'Ouvrir l’application de la démo',
	},
}
