export default {
	cashPrice: 'Prix comptant',
	creditPrice: 'Prix à crédit',
	minDown: 'Acompte minimum',
	installments: 'Versements',
	inStock: '{{stock, amount}} en stock',
	delivery: 'Livraison à domicile incluse, à Abidjan et dans tout le pays.',
	buyCash: 'Acheter comptant',
	buyOnCredit: 'Acheter à crédit',
}
