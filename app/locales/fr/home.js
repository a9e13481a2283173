export default {
	search: 'Rechercher un produit',
	categories: 'Catégories',
	all: 'Tout',
	empty: 'Aucun produit pour le moment',
	emptyHint: 'Revenez bientôt voir les nouveautés.',
	seeAll: 'Voir tous les produits',
	refresh: 'Actualiser',
}
