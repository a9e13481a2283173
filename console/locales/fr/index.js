import catalog from './catalog.js'
import common from './common.js'
import money from './money.js'
import orders from './orders.js'
import support from './support.js'

export default { ...catalog, ...common, ...money, ...orders, ...support }
