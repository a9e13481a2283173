export default {
	payWith: 'Payer avec',
	chooseOperator: 'Choisissez un opérateur.',
	wallet: 'Numéro {{operator}}',
	useOwnNumber: 'Utiliser mon numéro, {{number}}',
	privacy: 'Seuls les 4 derniers chiffres de ce numéro sont conservés.',
	from: 'Depuis {{operator}} {{wallet}}',
	pay: 'Payer',
	payAmount: 'Payer {{amount, money}}',
	noAnswer: 'La boutique n’a pas répondu. Réessayez : vous ne paierez pas deux fois.',
	inProgress: 'Un paiement de {{amount, money}} par {{operator}} attend sa validation.',
	notBoth:
		'Un paiement de {{amount, money}} par {{operator}} est toujours en attente. Si vous en lancez un autre, n’en validez qu’un seul.',
	seePayment: 'Voir le paiement en attente',

	stages: {
		approving: 'Confirmez sur votre téléphone',
		stillPending: 'Paiement toujours en attente',
		unanswered: '{{operator}} n’a pas répondu',
		timeUp: 'Le délai de paiement est passé',
		needless: 'Ne validez pas ce paiement',
		failed: 'Le paiement a échoué',
		received: 'Paiement reçu',
		applied: 'Paiement reçu',
		refunded: 'De l’argent vous revient',
	},
	instructions: {
		orange: 'Composez #144*82# pour obtenir votre code de paiement, puis saisissez-le sur la page Orange Money.',
		mtn: 'Saisissez votre code secret dans la demande MTN MoMo. Rien reçu ? Composez *133#, puis 1.',
		moov: 'Saisissez votre code secret dans la demande Moov Money. Rien reçu ? Composez *155*15#.',
		wave: 'Ouvrez Wave et validez-y le paiement.',
		other: 'Validez le paiement avec {{operator}}.',
	},
	page: {
		open: 'Ouvrir {{operator}}',
		share: 'Envoyer le lien à qui paie',
		message: 'Payez {{amount, money}} à Petit à Petit avec {{operator}} : {{url}}',
		cannotOpen: 'Aucune application de ce téléphone ne peut ouvrir la page.',
	},
	mayLeave:
		'Vous pouvez quitter cet écran : le résultat s’affichera dans vos commandes. Ne payez pas une seconde fois.',
	stillPending:
		'Le paiement n’est pas encore confirmé. Si vous avez validé, ne payez pas à nouveau : le résultat s’affichera dans vos commandes.',
	needless:
		'La commande n’a plus besoin du paiement en attente de {{amount, money}} par {{operator}}. Ne le validez pas. S’il aboutit, il sera remboursé.',
	unanswered:
		'Sa page de paiement n’est pas arrivée, donc rien ne peut vous être prélevé. Vous pouvez réessayer sans risque.',
	waitingForPage: 'Sa page de paiement s’affichera ici dès qu’elle arrivera.',
	timeUp:
		'Les 30 minutes sont passées. Si vous avez validé un paiement, ne payez pas à nouveau. Sinon, la commande sera annulée et vous pourrez la refaire.',
	checking: {
		title: 'Nous vérifions votre paiement',
		text: 'Si vous l’avez validé, ne payez pas à nouveau. Le résultat s’affichera ici dès que la boutique répondra.',
	},
	orderAgain: 'Commander à nouveau',
	date: 'Date',
	order: 'Commande',
	reservedFor: 'Article réservé encore',
	minutes: '{{minutes}} min',
	seeOrder: 'Voir ma commande',
	checkAgain: 'Vérifier à nouveau',
	startAnother: 'Lancer un autre paiement',
	otherOperator: 'Changer d’opérateur',
	thanks: '{{amount, money}} reçus. Merci !',

	kinds: { cash_full: 'Comptant', down_payment: 'Acompte', installment: 'Versement' },
	status: { pending: 'En attente', success: 'Reçu', failed: 'Échoué', expired: 'Expiré' },
}
