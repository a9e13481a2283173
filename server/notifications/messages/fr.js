import { failureText, formatDay, formatMoney } from '#rules'

const money = (amount) => formatMoney(amount, 'fr')

export default {
	confirmed: ({ ref, amount }) => ['Commande confirmée', `Nous avons reçu ${money(amount)} pour ${ref}.`],
	preparing: ({ ref }) => ['Commande en préparation', `Nous préparons ${ref}.`],
	out_for_delivery: ({ ref }) => ['Commande en route', `${ref} est en cours de livraison.`],
	delivered: ({ ref, nextDueOn }) => [
		'Commande livrée',
		`${ref} a été livrée.${nextDueOn ? ` Votre prochain versement est prévu le ${formatDay(nextDueOn, 'fr')}.` : ''}`,
	],
	cancelled: ({ ref, reason, amount }) => [
		'Commande annulée',
		reason === 'unpaid'
			? `${ref} n’a pas été payée dans les 30 minutes.`
			: `${ref} a été annulée.${amount ? ` Nous vous rembourserons ${money(amount)}.` : ''}`,
	],
	payment_received: ({ ref, amount, balance }) => [
		'Paiement reçu',
		`Nous avons reçu ${money(amount)} pour ${ref}. ${balance ? `Il reste ${money(balance)}.` : 'Tout est payé.'}`,
	],
	payment_failed: ({ ref, reason }) => ['Paiement échoué', `${ref} : ${failureText(reason, 'fr')}`],
	refund_owed: ({ ref, amount }) => [
		'Remboursement à venir',
		`Vous avez payé ${money(amount)} de trop pour ${ref}. Nous vous les rembourserons.`,
	],
	refund_sent: ({ ref, amount }) => ['Remboursement envoyé', `Nous vous avons renvoyé ${money(amount)} pour ${ref}.`],
	written_off: ({ ref, amount }) => ['Crédit soldé', `Nous vous offrons les derniers ${money(amount)} de ${ref}.`],
	reminder: ({ ref, amount, dueDate }) => [
		'Versement à payer',
		`${money(amount)} sont à payer le ${formatDay(dueDate, 'fr')} pour ${ref}.`,
	],
	late: ({ ref, amount }) => [
		'Paiement en retard',
		`${money(amount)} sont en retard sur ${ref}. Payez dès que possible : il n’y a pas de frais.`,
	],
	offer: ({ title }) => ['Nouvelle offre', title],
}
