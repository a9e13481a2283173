export default { empty: 'Aucune commande pour le moment' }
