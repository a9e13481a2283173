export default { empty: 'No orders yet' }
