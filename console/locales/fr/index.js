import audit from './audit.js'
import catalog from './catalog.js'
import common from './common.js'
import credit from './credit.js'
import money from './money.js'
import orders from './orders.js'
import support from './support.js'

export default { ...audit, ...catalog, ...common, ...credit, ...money, ...orders, ...support }
