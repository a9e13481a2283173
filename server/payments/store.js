import { prepareOne } from '../db/prepared.js'
import { asId } from '../db/values.js'

const selectPayment = prepareOne((db, $) => db.selectFrom('payments').selectAll().where('id', '=', $.id))

/** One payment, or undefined. */
export const findPayment = (db, id) => selectPayment(db, { id: asId(id) })

/** A payment as an operator's adapter is shown it. */
export const forAdapter = ({ id, amount, createdAt, handle }) => ({ id, amount, createdAt, handle: JSON.parse(handle) })

/** An adapter's handle as it is stored. */
export const storedHandle = (report) => (report.handle ? JSON.stringify(report.handle) : null)
