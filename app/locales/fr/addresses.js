export default {
	newTitle: 'Nouvelle adresse',
	fields: {
		label: 'Nom de l’adresse',
		city: 'Ville',
		commune: 'Commune ou quartier',
		landmark: 'Point de repère',
		phone: 'Téléphone',
	},
}
