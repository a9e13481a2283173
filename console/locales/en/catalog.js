export default {
	products: {
		add: 'Add a product',
		edit: 'Edit product',
		empty: 'No products. Add one, or widen the search.',
		help: {
			cashPrice: 'Delivery included.',
			stock: 'Units ordered while you edit stay reserved.',
			pictures: 'JPEG, PNG, WebP or AVIF, best square. The first one shows in lists.',
			days: 'For example 30, 60, 90. Blank: no daily plan.',
			months: 'For example 3, 6, 12. Blank: no monthly plan.',
		},
		rates: {
			incomplete: 'Yearly rates show once the price, markup, down payment and plans are valid.',
			cashOnly: 'Sold for cash only: there is no plan, or the minimum down payment leaves too little to finance.',
			terms: 'Credit price: %{total}. At the minimum down payment of %{down}, the credit costs the buyer:',
			law: 'The law may cap the rate of a credit. Have these terms checked before offering them.',
		},
	},
	categories: {
		add: 'Add a category',
		edit: 'Edit category',
		empty: 'No categories. Add one before the first product.',
		rankHelp: 'The lowest rank shows first.',
		removal: 'Only a category with no products can be deleted.',
	},
	offers: {
		add: 'Add an offer',
		edit: 'Edit offer',
		empty: 'No offers. Add one to show it on the app’s home screen.',
		removal: 'The offer leaves the app. Notifications already sent remain.',
		help: {
			title: 'When the offer starts, buyers who want offers are notified, once.',
			product: 'Optional: the product that the offer opens. Its price does not change.',
			zone: 'Côte d’Ivoire time (UTC)',
			picture: 'Optional, twice as wide as it is high.',
		},
	},
	pictures: {
		title: 'Pictures',
		add: 'Add a picture',
		remove: 'Remove',
		makeFirst: 'Make first',
		numbered: 'Picture %{number}',
		tooMany: 'At most %{max} pictures.',
		failed: '%{name}: %{message}',
	},
	remove: { title: 'Delete “%{name}”?', confirm: 'Yes, delete it', done: 'Deleted' },
}
