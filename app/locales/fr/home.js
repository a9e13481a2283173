export default { empty: 'Aucun produit pour le moment' }
