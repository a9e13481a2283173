const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/

/** Whether a value from outside could be the id of one of the shop's payments. */
export const isReference = (value) => typeof value === 'string' && UUID.test(value)

/** Where an operator's page sends the payer afterwards. */
export const returnUrlOf = (publicUrl, payment) => `${publicUrl}/return/${payment.id}`

/** Where an operator reports on one payment. */
export const callbackUrlOf = (publicUrl, operator, segment) => `${publicUrl}/callbacks/${operator}/${segment}`
