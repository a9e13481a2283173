const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/

/** Whether a value from outside could be the id of one of the shop's payments. */
export const isReference = (value) => typeof value === 'string' && UUID.test(value)

/** The URL to which an operator's page sends the payer afterwards. */
export const buildReturnUrl = (publicUrl, payment) => `${publicUrl}/return/${payment.id}`

/** The URL at which an operator reports on one payment. */
export const buildCallbackUrl = (publicUrl, operator, segment) => `${publicUrl}/callbacks/${operator}/${segment}`
