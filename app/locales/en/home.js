export default {
	search: 'Search the shop',
	categories: 'Categories',
	all: 'All',
	empty: 'No products yet',
	emptyHint: 'Come back soon to see what is new.',
	seeAll: 'See all products',
	refresh: 'Refresh',
}
