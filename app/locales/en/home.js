export default { empty: 'No products yet' }
