export default {
	title: 'Recherche',
	text: 'Produit',
	example: 'Que cherchez-vous ?',
	byPrice: 'Filtrer par prix',
	minPrice: 'Prix minimum',
	maxPrice: 'Prix maximum',
	empty: 'Aucun résultat',
	emptyHint: 'Essayez d’autres mots, ou moins de filtres.',
	clear: 'Effacer les filtres',
}
