import { formatAmount, formatMoney } from '../money.js'
import { OPERATORS } from '../operators.js'

const amount = (value) => formatAmount(value, 'fr').replace('.', ',')
const money = (value) => formatMoney(value, 'fr')
const KINDS = { cash_full: 'son paiement comptant', down_payment: 'son acompte', installment: 'un versement' }

export default {
	problems: {
		field_required: 'Ce champ est obligatoire.',
		field_invalid: 'Cette valeur n’est pas valide.',
		field_too_long: ({ limit }) => `${amount(limit)} caractères au plus.`,
		field_too_many: ({ limit }) => `${limit} valeurs au plus.`,
		field_repeated: 'Une valeur apparaît deux fois.',
		field_too_small: ({ limit }) => `Minimum ${amount(limit)}`,
		field_too_large: ({ limit }) => `Maximum ${amount(limit)}`,
		field_not_whole: 'Saisissez un nombre entier.',
		field_not_number: 'Saisissez un nombre.',
		field_not_text: 'Cette valeur doit être du texte.',
		field_not_listed: ({ choices }) => `Choisissez parmi : ${choices.filter(Boolean).join(', ')}.`,
		field_control_characters: 'Ce texte contient un caractère de contrôle invisible. Saisissez-le à nouveau.',
		amount_required: 'Saisissez un montant.',
		amount_unreadable: 'Écrivez le montant en chiffres, par exemple 25 000.',
		amount_not_whole: 'Le FCFA n’a pas de décimales. Saisissez un montant entier.',
		amount_too_large: ({ max }) => `Maximum ${amount(max)}`,
		phone_required: 'Saisissez un numéro de téléphone.',
		phone_unreadable: 'Un numéro ne contient que des chiffres.',
		phone_foreign: 'Seuls les numéros de Côte d’Ivoire (+225) sont acceptés.',
		phone_old_format: 'C’est un ancien numéro à 8 chiffres. Ajoutez 01, 05 ou 07 devant pour faire 10 chiffres.',
		phone_not_mobile: 'Utilisez un numéro mobile : il commence par 01, 05 ou 07.',
		phone_length: 'Le numéro doit avoir 10 chiffres après +225.',
		wallet_prefix: ({ operator }) =>
			`Un numéro ${OPERATORS[operator].name} commence par ${OPERATORS[operator].prefix}.`,
		code_length: 'Le code a 6 chiffres.',
		price_range: 'Le prix maximum est inférieur au minimum.',
		percent_precision: 'Un pourcentage a au plus deux décimales.',
		image_not_uploaded: 'Envoyez d’abord l’image à la boutique.',
		version_format: 'Écrivez la version en trois nombres, par exemple 0.3.0.',
		offer_dates: 'Une offre doit finir après son début.',
		credit_not_offered: 'Ce produit n’est pas vendu à crédit.',
		credit_late: ({ arrears }) =>
			`Vous avez ${money(arrears)} de retard. Réglez ce montant pour acheter à nouveau à crédit, ou achetez au comptant.`,
		credit_ceiling: ({ available, downPayment }) => {
			if (available === 0)
				return 'Vous ne pouvez pas prendre de crédit pour le moment. L’achat au comptant reste possible.'
			const advice = downPayment
				? `Versez un acompte d’au moins ${money(downPayment)}`
				: 'Choisissez un achat moins cher'
			return `Il vous reste ${money(available)} de crédit disponible. ${advice}, ou achetez au comptant.`
		},
		plan_not_offered: 'Cette durée n’est pas proposée pour ce produit.',
		down_payment_too_low: ({ min }) => `Minimum ${amount(min)}`,
		down_payment_too_high: ({ max }) => `Maximum ${amount(max)}`,
		order_cancelled: 'Cette commande est annulée et ne peut plus être payée.',
		nothing_owed: 'Il n’y a plus rien à payer sur cette commande.',
		order_closed: ({ closedAs }) =>
			`Cette commande est définitivement close : ${closedAs === 'returned' ? 'elle a été retournée' : 'son solde a été abandonné'}.`,
		not_a_confirmed_credit: 'Un paiement direct n’est possible que sur un crédit dont l’acompte est payé.',
		wrong_payment_kind: ({ expected }) => `Cette commande attend ${KINDS[expected]}.`,
		wrong_amount: ({ expected }) => `Le montant à payer est exactement ${money(expected)}.`,
		amount_above_balance: ({ balance }) => `Ce montant dépasse le reste à payer de ${money(balance)}.`,
		amount_above_limit: ({ max }) => `Un paiement ne peut pas dépasser ${money(max)}. Payez en plusieurs fois.`,
		total_above_limit: ({ max }) =>
			`On ne peut pas payer plus de ${money(max)} en une fois. Réduisez la quantité, ou achetez à crédit.`,
		down_payment_above_limit: ({ max }) =>
			`On ne peut pas payer plus de ${money(max)} en une fois. Réduisez l’acompte ou la quantité.`,
		amount_below_minimum: ({ min }) => `Le paiement minimum est de ${money(min)}.`,
	},
	failures: {
		insufficient_funds: 'Il n’y a pas assez d’argent sur ce compte. Rechargez-le ou utilisez un autre numéro.',
		declined: 'Le paiement a été refusé sur le téléphone.',
		timed_out: 'Le paiement n’a pas été confirmé à temps.',
		wallet_not_found: 'L’opérateur n’a pas de compte à ce numéro.',
		wallet_blocked: 'L’opérateur a bloqué ce compte. Contactez-le ou utilisez un autre numéro.',
		wallet_mismatch: 'Le paiement venait d’un autre numéro que celui indiqué.',
		limit_reached: 'Ce compte a atteint son plafond. Utilisez un autre numéro ou réessayez plus tard.',
		operator_unavailable:
			'L’opérateur ne peut pas prendre ce paiement pour le moment. Réessayez ou changez d’opérateur.',
		operator_refused: 'L’opérateur a refusé le paiement sans donner de raison.',
		amount_mismatch:
			'L’opérateur a prélevé un autre montant que celui demandé. Nous le gardons de côté et vous le rendrons.',
	},
}
