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
	late: ({ amount, sellerPhone }) =>
		`Petit à Petit : vous avez un retard. A payer aujourd'hui : ${money(amount)}. Payez dans l'application${sellerPhone ? ` ou appelez le ${formatPhone(sellerPhone)}` : ''}.`,
}
