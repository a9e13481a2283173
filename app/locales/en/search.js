export default {
	title: 'Search',
	text: 'Product',
	example: 'What are you looking for?',
	byPrice: 'Filter by price',
	minPrice: 'Minimum price',
	maxPrice: 'Maximum price',
	empty: 'No results',
	emptyHint: 'Try other words, or fewer filters.',
	clear: 'Clear filters',
}
