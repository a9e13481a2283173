import { formatMoney, LIMITS, STATUS_LABELS } from '#rules'
import { waitText } from './waitText.js'

const money = (amount) => formatMoney(amount, 'fr')
const tryAgain = (cause) => (details) => `${cause} Réessayez dans ${waitText(details.retryAfter)}.`

const THINGS = {
	page: 'Cette page',
	account: 'Ce compte',
	address: 'Cette adresse',
	category: 'Cette catégorie',
	product: 'Ce produit',
	offer: 'Cette offre',
	picture: 'Cette image',
	order: 'Cette commande',
	payment: 'Ce paiement',
	refund: 'Ce remboursement',
	notification: 'Cette notification',
	operator: 'Cet opérateur',
	code: 'Ce code',
}

/** The page to which an operator sends a payer back. */
export const returnPage = {
	title: 'Retour à Petit à Petit',
	explanation: 'Le résultat du paiement s’affiche dans l’application.',
	toApp: 'Ouvrir l’application',
	toBrowser: 'Continuer dans le navigateur',
}

export default {
	not_found: ({ what }) => `${THINGS[what]} n’existe pas.`,
	unauthorized: 'Veuillez vous reconnecter.',
	unreadable_request: 'La requête est illisible. Son corps doit être un objet JSON.',
	request_too_large: ({ limit }) => `La requête dépasse ${Math.round(limit / 1024)} ko.`,
	too_many_requests: tryAgain('Trop de requêtes depuis ce réseau.'),
	server_error: 'Un problème est survenu de notre côté. Veuillez réessayer.',
	database_read_only: 'La boutique ne peut rien enregistrer pour le moment. Réessayez dans quelques minutes.',
	idempotency_mismatch: 'Cette Idempotency-Key a déjà servi pour une autre requête.',
	forged_callback: 'La notification n’a pas passé le contrôle de l’opérateur.',

	code_too_soon: ({ retryAfter }) => `Attendez ${waitText(retryAfter)} avant de demander un autre code.`,
	too_many_new_numbers: tryAgain('La boutique ne peut plus accueillir de nouveaux clients aujourd’hui.'),
	too_many_codes: tryAgain('Trop de codes ont été envoyés à ce numéro aujourd’hui.'),
	too_many_network_codes: tryAgain('Trop de codes ont été demandés depuis ce réseau.'),
	too_many_tries: tryAgain('Trop d’essais incorrects.'),
	wrong_code: 'Ce code est incorrect.',
	code_expired: 'Ce code a expiré ou a déjà servi. Demandez-en un nouveau.',
	sms_delayed:
		'Les SMS ont du retard. Saisissez le code s’il arrive dans les 5 minutes, ou redemandez-en un plus tard.',
	sms_failed: 'Nous n’avons pas pu envoyer le SMS. Veuillez réessayer.',
	too_many_addresses: `Vous pouvez garder ${LIMITS.maxAddresses} adresses au plus. Supprimez-en une d’abord.`,
	credit_outstanding: ({ outstanding }) =>
		`Il vous reste ${money(outstanding)} à payer sur vos crédits. Soldez-les avant de supprimer votre compte.`,
	too_many_messages: tryAgain('Vous envoyez des messages trop vite.'),

	out_of_stock: ({ stock }) => (stock > 0 ? `Il n’en reste que ${stock} en stock.` : 'Ce produit est épuisé.'),
	price_changed: ({ total }) => `Le prix a changé. Le total est maintenant de ${money(total)}.`,
	too_many_abandoned_orders: tryAgain('Trop de commandes sont restées impayées ces dernières 24 heures.'),
	too_many_unpaid_orders: `Vous avez ${LIMITS.maxUnpaidOrders} commandes en attente de paiement. Payez-en ou annulez-en une d’abord.`,
	cannot_replace:
		'Votre commande précédente de ce produit est payée, ou son paiement est en attente. Elle n’a pas été remplacée.',
	cannot_cancel: 'Cette commande est partie en livraison et ne peut plus être annulée.',
	status_not_allowed: ({ from, to }) =>
		`Une commande ne peut pas passer de « ${STATUS_LABELS.fr.order[from]} » à « ${STATUS_LABELS.fr.order[to]} ».`,
	order_expired: 'Cette commande n’a pas été payée dans les 30 minutes. Veuillez commander à nouveau.',
	payment_pending: 'Un paiement pour cette commande attend encore sa confirmation.',
	no_receipt: 'Seul un paiement réussi a un reçu.',
	too_many_unapproved_payments: tryAgain(
		'Trop de paiements depuis d’autres numéros que le vôtre n’ont pas été validés.',
	),
	too_many_payments: tryAgain('Trop de paiements ont été lancés.'),
	operator_not_offered: 'Cette boutique n’accepte pas les paiements par cet opérateur.',
	operator_unreachable: 'L’opérateur n’a pas répondu. Réessayez plus tard.',

	wrong_credentials: 'L’identifiant ou le mot de passe est incorrect.',
	too_many_sign_ins: tryAgain('Trop de tentatives de connexion depuis ce réseau.'),
	order_search: 'Cherchez par référence de commande, comme CMD-7K4M2X, ou par numéro de téléphone.',
	owner_only: 'Seul un propriétaire peut faire cela.',
	order_moved: ({ status }) =>
		`Cette commande a changé d’état. Elle est maintenant : ${STATUS_LABELS.fr.order[status]}.`,
	amount_changed: ({ paidTotal, balance }) =>
		`Les montants ont changé : ${money(paidTotal)} sont payés et il reste ${money(balance)}. Vérifiez-les, puis réessayez.`,
	reference_is_phone: 'C’est le numéro du client. Saisissez l’identifiant du transfert, ou le numéro du reçu.',
	reference_used: ({ orderRef }) =>
		`Cette référence est déjà comptée, ${orderRef ? `sur la commande ${orderRef}` : 'comme somme retenue'}.`,
	refund_already_sent: 'Ce paiement a déjà été remboursé : il ne peut plus être annulé.',
	cannot_write_off: `On ne peut abandonner que le solde d’une commande livrée, ou un reste de moins de ${money(LIMITS.minPayment)} sur une commande confirmée.`,
	cannot_return: 'Seule une commande livrée peut être retournée. Avant la livraison, annulez-la.',
	refund_above_paid: ({ paidTotal }) => `Le remboursement ne peut pas dépasser les ${money(paidTotal)} payés.`,
	phone_in_use: 'Ce numéro a un autre compte, qui a des commandes.',
	account_deleted: 'Le client a supprimé ce compte.',
	refund_not_queued: 'Ce remboursement est déjà envoyé ou retiré, ou la boutique l’envoie automatiquement.',
	refund_taken: ({ takenBy }) =>
		`${takenBy} se charge de ce remboursement : ne le payez pas. Si c’est déjà fait, prévenez cette personne tout de suite, puis reprenez-le.`,
	hold_settled: 'Cette somme n’est plus retenue.',
	transfer_used: ({ amount, orderRef }) =>
		`Cet identifiant est déjà noté sur un remboursement de ${money(amount)}${orderRef ? ` pour ${orderRef}` : ''}. Vérifiez-le.`,
	transfer_changed: ({ transferId }) => `Quelqu’un vient de remplacer cet identifiant par ${transferId}.`,
	refund_not_sent_by_hand: 'Seul l’identifiant d’un remboursement noté à la main peut être corrigé.',
	category_name_used: ({ name }) => `Une catégorie s’appelle déjà « ${name} ».`,
	category_in_use: 'Cette catégorie contient encore des produits. Déplacez-les d’abord.',
	image_unreadable: 'Ce fichier n’est pas une image JPEG, PNG, WebP ou AVIF lisible.',
	image_too_large: ({ megapixels, side }) =>
		`Une image de ce type peut avoir au plus ${megapixels} mégapixels, et ${side} pixels de côté. Réduisez-la.`,
	date_range: 'Donnez deux dates au format AAAA-MM-JJ, la première pas après la seconde.',
	clock_backwards: ({ now }) => `L’horloge ne fait qu’avancer. Il est ${now}.`,
}
