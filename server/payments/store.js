import { asId } from '../db/values.js'

/** The query for one payment. */
export const paymentQuery = (db, id) => db.selectFrom('payments').selectAll().where('id', '=', asId(id))

/** A payment as an operator's adapter is shown it. */
export const forAdapter = ({ id, amount, createdAt, handle }) => ({ id, amount, createdAt, handle: JSON.parse(handle) })

/** An adapter's handle as it is stored. */
export const storedHandle = (report) => (report.handle ? JSON.stringify(report.handle) : null)
