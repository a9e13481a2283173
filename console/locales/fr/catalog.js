export default {
	products: {
		add: 'Ajouter un produit',
		edit: 'Modifier le produit',
		empty: 'Aucun produit. Ajoutez-en un, ou élargissez la recherche.',
		help: {
			cashPrice: 'Livraison comprise.',
			stock: 'Ce qui est commandé pendant votre saisie reste réservé.',
			pictures: 'JPEG, PNG, WebP ou AVIF, carrées de préférence. La première illustre les listes.',
			days: 'Par exemple 30, 60, 90. Vide : pas de crédit au jour.',
			months: 'Par exemple 3, 6, 12. Vide : pas de crédit au mois.',
		},
		rates: {
			incomplete: 'Les taux annuels s’affichent dès que le prix, la majoration, l’acompte et les durées sont valides.',
			cashOnly: 'Vendu au comptant seulement : il n’y a aucune durée, ou l’acompte minimum laisse trop peu à financer.',
			terms: 'Prix à crédit : %{total}. Avec l’acompte minimum de %{down}, le crédit coûte au client :',
			law: 'La loi peut plafonner le taux d’un crédit. Faites valider ces conditions avant de les proposer.',
		},
	},
	categories: {
		add: 'Ajouter une catégorie',
		edit: 'Modifier la catégorie',
		empty: 'Aucune catégorie. Ajoutez-en une avant le premier produit.',
		rankHelp: 'Le plus petit rang s’affiche en premier.',
		removal: 'Seule une catégorie sans produit peut être supprimée.',
	},
	offers: {
		add: 'Ajouter une offre',
		edit: 'Modifier l’offre',
		empty: 'Aucune offre. Ajoutez-en une pour l’afficher à l’accueil de l’application.',
		removal: 'L’offre disparaît de l’application. Les notifications déjà envoyées restent.',
		help: {
			title: 'Au début de l’offre, les clients qui le souhaitent sont notifiés, une seule fois.',
			product: 'Facultatif : le produit qu’ouvre l’offre. Son prix ne change pas.',
			zone: 'Heure de Côte d’Ivoire (UTC)',
			picture: 'Facultative, deux fois plus large que haute.',
		},
	},
	pictures: {
		title: 'Images',
		add: 'Ajouter une image',
		remove: 'Retirer',
		makeFirst: 'Mettre en premier',
		numbered: 'Image %{number}',
		tooMany: '%{max} images au plus.',
		failed: '%{name} : %{message}',
	},
	remove: { title: 'Supprimer « %{name} » ?', confirm: 'Oui, supprimer', done: 'Supprimé' },
}
