import { boolean, extend, integer, nullable, record, text } from '../http/schemas.js'

/** The settings that anyone may read. */
export const shopReplySchema = record({
	sellerName: text,
	sellerPhone: nullable(text),
	sellerAddress: text,
	minAppVersion: text,
})

/** All of the settings, for staff. */
export const settingsReplySchema = extend(shopReplySchema, {
	creditCeiling: integer,
	creditWhileLate: boolean,
	lateSms: boolean,
	dailyNewNumberCodes: integer,
})

const COLUMNS = Object.keys(settingsReplySchema.properties)

/** The owner's settings. They are read each time, so that a change holds at once in every process. */
export const readSettings = (db) => db.selectFrom('shop').select(COLUMNS).executeTakeFirstOrThrow()

/** Saves some of the settings, and gives them all. */
export const changeSettings = async (db, changes) => {
	if (Object.keys(changes).length > 0) await db.updateTable('shop').set(changes).execute()
	return readSettings(db)
}
