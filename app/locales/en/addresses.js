export default {
	newTitle: 'New address',
	fields: { label: 'Label', city: 'City', commune: 'Commune or district', landmark: 'Landmark', phone: 'Phone' },
}
