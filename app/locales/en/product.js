export default {
	cashPrice: 'Cash price',
	creditPrice: 'Credit price',
	minDown: 'Minimum down payment',
	installments: 'Installments',
	inStock: '{{stock, amount}} in stock',
	delivery: 'Home delivery is included, in Abidjan and across the country.',
	buyCash: 'Buy cash',
	buyOnCredit: 'Buy on credit',
}
