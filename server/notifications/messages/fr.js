import { failureText, formatDay, formatMoney, formatPhone } from '#rules'

const money = (amount) => formatMoney(amount, 'fr')

export default {
	confirmed: ({ order, amount }) => ['Commande confirmée', `Nous avons reçu ${money(amount)} pour ${order}.`],
	preparing: ({ order }) => ['Commande en préparation', `Nous préparons ${order}.`],
	out_for_delivery: ({ order }) => ['Commande en route', `Votre commande ${order} est en cours de livraison.`],
	delivered: ({ order, nextDueOn }) => [
		'Commande livrée',
		`Votre commande ${order} a été livrée.${nextDueOn ? ` Votre prochain versement est prévu le ${formatDay(nextDueOn, 'fr')}.` : ''}`,
	],
	cancelled: ({ order, reason, amount }) => [
		'Commande annulée',
		reason === 'unpaid'
			? `Votre commande ${order} n’a pas été payée dans les 30 minutes.`
			: `Votre commande ${order} a été annulée.${amount ? ` Nous vous rembourserons ${money(amount)}.` : ''}`,
	],
	payment_received: ({ order, amount, balance }) => [
		'Paiement reçu',
		`Nous avons reçu ${money(amount)} pour ${order}. ${balance ? `Il reste ${money(balance)}.` : 'Tout est payé.'}`,
	],
	payment_failed: ({ order, reason }) => ['Paiement échoué', `${order} : ${failureText(reason, 'fr')}`],
	refund_owed: ({ order, amount }) => [
		'Remboursement à venir',
		`Vous avez payé ${money(amount)} de trop pour ${order}. Nous vous les rembourserons.`,
	],
	refund_sent: ({ order, amount }) => [
		'Remboursement envoyé',
		`Nous vous avons renvoyé ${money(amount)} pour ${order}.`,
	],
	written_off: ({ order, amount }) => ['Crédit soldé', `Nous vous offrons les derniers ${money(amount)} de ${order}.`],
	credit_closed: ({ order, amount }) => [
		'Crédit clôturé',
		`Nous avons clôturé le crédit de ${order}. Les ${money(amount)} impayés ne vous sont plus demandés, et vous ne pouvez plus acheter à crédit pour le moment.`,
	],
	returned: ({ order, refund }) => [
		'Retour accepté',
		`Nous avons repris ${order}. Il n’y a plus rien à payer.${refund ? ` Nous vous rembourserons ${money(refund)}.` : ''}`,
	],
	delivery_undone: ({ order, hadDates }) => [
		'Commande pas encore livrée',
		`Votre commande ${order} a été marquée livrée par erreur : elle est toujours en route.${hadDates ? ' Rien n’est dû avant sa livraison.' : ''}`,
	],
	direct_payment: ({ order, amount, balance }) => [
		'Paiement enregistré',
		`La boutique a enregistré votre paiement de ${money(amount)} pour ${order}. ${balance ? `Il reste ${money(balance)}.` : 'Tout est payé.'}`,
	],
	direct_reversed: ({ order, amount, balance }) => [
		'Paiement annulé',
		`Un paiement de ${money(amount)}, enregistré par erreur pour ${order}, a été annulé. Il reste ${money(balance)}. Si vous l’avez bien payé, contactez la boutique.`,
	],
	refund_withdrawn: ({ order, amount }) => [
		'Paiement annulé',
		`Un paiement de ${money(amount)} a été enregistré par erreur pour ${order} : il ne sera pas remboursé. Si vous l’avez bien payé, contactez la boutique.`,
	],
	direct_replaced: ({ order, amount }) => [
		'Paiement compté une seule fois',
		`L’opérateur a confirmé le transfert de ${money(amount)} que la boutique avait enregistré pour ${order}. Seule sa confirmation compte désormais.`,
	],
	phone_changed: ({ phone }) => [
		'Numéro modifié',
		`Votre compte utilise maintenant le ${formatPhone(phone)}. Vos commandes et vos paiements sont conservés.`,
	],
	ceiling_changed: ({ ceiling }) => [
		'Plafond de crédit modifié',
		ceiling
			? `Votre plafond de crédit est maintenant de ${money(ceiling)}.`
			: 'Vous ne pouvez pas acheter à crédit pour le moment. Vos achats au comptant et vos crédits en cours ne changent pas.',
	],
	reminder: ({ order, amount, dueDate }) => [
		'Versement à payer',
		`${money(amount)} sont à payer le ${formatDay(dueDate, 'fr')} pour ${order}.`,
	],
	late: ({ order, amount }) => [
		'Paiement en retard',
		`${money(amount)} sont en retard sur ${order}. Payez dès que possible : il n’y a pas de frais.`,
	],
	chat: () => ['Message de la boutique', 'Nous vous avons écrit. Ouvrez le chat pour le lire.'],
	offer: ({ title }) => ['Nouvelle offre', title],
}

// Each fits one SMS: 160 characters of the 7-bit alphabet, which has é, è and à, but no ê, ç or curly apostrophe.
export const smsTexts = {
	sign_in: ({ code }) => `${code} est votre code Petit à Petit. Il expire dans 5 minutes. Ne le donnez à personne.`,
	direct_payment: ({ ref, amount, balance }) =>
		`Petit à Petit : paiement de ${money(amount)} enregistré pour ${ref}. Reste à payer : ${money(balance)}. Détails dans l'application.`,
	direct_reversed: ({ ref, amount, balance }) =>
		`Petit à Petit : le paiement de ${money(amount)} sur ${ref} est annulé. Reste à payer : ${money(balance)}. Vous l'avez payé ? Contactez-nous.`,
	refund_withdrawn: ({ ref, amount }) =>
		`Petit à Petit : le paiement de ${money(amount)} sur ${ref} est annulé et ne sera pas remboursé. Vous l'avez payé ? Contactez-nous.`,
	late: ({ amount, sellerPhone }) =>
		`Petit à Petit : vous avez un retard. A payer aujourd'hui : ${money(amount)}. Payez dans l'application${sellerPhone ? ` ou appelez le ${formatPhone(sellerPhone)}` : ''}.`,
}
