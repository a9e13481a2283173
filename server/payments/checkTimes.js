import { after, HOUR, MINUTE, SECOND } from '#rules'

/** How long the operator is asked about a payment. One still pending after that is listed for staff. */
export const ASKING_TIME = 72 * HOUR

/** Waits that grow with age: often while a buyer may be watching, then seldom. */
const createBackOff = (shortest, longest) => (createdAt, now) =>
	after(now, Math.min(longest, Math.max(shortest, (now - createdAt) / 2)))

const whilePending = createBackOff(15 * SECOND, HOUR)
// An operator can take the money after reporting a failure, and the callback for that can be lost too.
const afterFailure = createBackOff(5 * MINUTE, 12 * HOUR)

/** When to ask about a payment next. */
export const planNextCheck = ({ status, createdAt }, now) =>
	(status === 'pending' ? whilePending : afterFailure)(createdAt, now)

/** When to try a refund again. */
export const planNextRefundAttempt = ({ createdAt }, now) => createBackOff(30 * SECOND, HOUR)(createdAt, now)
