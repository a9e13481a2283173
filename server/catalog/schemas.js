import { boolean, listOf, dateTime, number, nullable, record, text, integer } from '../http/schemas.js'

export const categoryReplySchema = record({ id: text, name: text, sortOrder: integer })

export const productReplySchema = record({
	id: text,
	categoryId: text,
	name: text,
	description: text,
	imageUrls: listOf(text),
	cashPrice: integer,
	creditMarkupPct: number,
	minDownPct: number,
	allowedDailyDays: listOf(integer),
	allowedMonthlyMonths: listOf(integer),
	stock: integer,
	active: boolean,
})

export const offerReplySchema = record({
	id: text,
	title: text,
	imageUrl: nullable(text),
	productId: nullable(text),
	startsAt: dateTime,
	endsAt: dateTime,
})
