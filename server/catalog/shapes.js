import { flag, listOf, moment, number, orNull, record, text, whole } from '../http/shapes.js'

export const categoryShape = record({ id: text, name: text, sortOrder: whole })

export const productShape = record({
	id: text,
	categoryId: text,
	name: text,
	description: text,
	imageUrls: listOf(text),
	cashPrice: whole,
	creditMarkupPct: number,
	minDownPct: number,
	allowedDailyDays: listOf(whole),
	allowedMonthlyMonths: listOf(whole),
	stock: whole,
	active: flag,
})

export const offerShape = record({
	id: text,
	title: text,
	imageUrl: orNull(text),
	productId: orNull(text),
	startsAt: moment,
	endsAt: moment,
})
