import { createHash, randomBytes } from 'node:crypto'
import { sql } from 'kysely'

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i

/** The id that no row has, and that sorts before all others. */
export const NO_ID = '00000000-0000-0000-0000-000000000000'

/** A caller's text as a UUID. Invalid text becomes an id that matches no row, so it gives a 404 and not a type error. */
export const asId = (text) => (UUID.test(text) ? text.toLowerCase() : NO_ID)

/** A value for a jsonb column. It goes as text, because the two engines encode objects and arrays differently. */
export const asJson = (value) => sql`${JSON.stringify(value)}::text::jsonb`

/** The one-way form in which tokens, codes and limit keys are stored. */
export const digest = (content) => createHash('sha256').update(content).digest('hex')

/** A new session token. */
export const newToken = () => randomBytes(32).toString('base64url')
