import Joi from 'joi'
import { amountField, idField, parsedBy, textField } from './fields.js'
import { FREQUENCY_RULES } from './frequencies.js'
import { LIMITS } from './limits.js'
import { toBasisPoints } from './money.js'
import { refused } from './typedText.js'

const twoDecimals = (value) => (toBasisPoints(value) / 100 === value ? { value } : refused('percent_precision'))
const percentField = Joi.number().custom(parsedBy(twoDecimals))

// Not Joi's own sort, which runs before typed text becomes numbers and so gives 12, 3, 6.
const ascending = (counts) => [...counts].sort((a, b) => a - b)

const countsField = (frequency) =>
	Joi.array()
		.items(Joi.number().integer().min(1).max(FREQUENCY_RULES[frequency].maxCount))
		.max(LIMITS.maxPlans)
		.unique()
		.custom(ascending)

// Only the shop's own pictures, so that a buyer's phone never calls another host.
const ownImage = (value) => (/^\/media\/[0-9a-f]{32}\.webp$/.test(value) ? { value } : refused('image_not_uploaded'))
const imageField = Joi.string().max(2000).custom(parsedBy(ownImage))

const stockField = Joi.number().integer().min(0).max(LIMITS.maxStock)
const requiring = (schema, fields) => schema.fork(fields, (field) => field.required())

/** Any part of a category. */
export const categoryChangeSchema = Joi.object({
	name: textField(60),
	sortOrder: Joi.number().integer().min(0).max(10_000),
})

/** A whole category. */
export const categorySchema = requiring(categoryChangeSchema, ['name'])

/** Any part of a product. With `stockSeen`, the stock moves by `stock - stockSeen` instead of being replaced. */
export const productChangeSchema = Joi.object({
	categoryId: idField,
	name: textField(200),
	description: textField(5000).allow(''),
	keywords: textField(500).allow(''),
	imageUrls: Joi.array().items(imageField).max(LIMITS.maxImages),
	cashPrice: amountField(LIMITS.minCashPrice, LIMITS.maxCashPrice),
	creditMarkupPct: percentField.min(0).max(LIMITS.maxMarkupPct),
	minDownPct: percentField.min(0.01).max(100),
	allowedDailyDays: countsField('daily'),
	allowedMonthlyMonths: countsField('monthly'),
	stock: stockField,
	stockSeen: stockField,
	active: Joi.boolean(),
})

/** The terms of a product that was given none. They leave nothing to finance, so no credit is offered. */
export const CASH_ONLY_TERMS = { creditMarkupPct: 0, minDownPct: 100 }

const REQUIRED_WITH_A_PLAN = { is: Joi.array().min(1).required(), then: Joi.required() }

const creditTerm = (cashOnlyValue) => (field) =>
	Object.values(FREQUENCY_RULES).reduce(
		(term, { productField }) => term.when(productField, REQUIRED_WITH_A_PLAN),
		field.default(cashOnlyValue),
	)

/** A whole product. It needs credit terms only if it has a plan. */
export const productSchema = requiring(productChangeSchema, ['categoryId', 'name', 'cashPrice', 'stock'])
	.fork('creditMarkupPct', creditTerm(CASH_ONLY_TERMS.creditMarkupPct))
	.fork('minDownPct', creditTerm(CASH_ONLY_TERMS.minDownPct))

// Joi reads a time with no zone in the machine's own.
const inShopTime = (moment, { original }) =>
	typeof original === 'string' && /\d[T ][\d:.]+$/.test(original) ? new Date(`${original}Z`) : moment

const momentField = Joi.date().iso().custom(inShopTime).min('2000-01-01').max('9999-01-01')

/** Any part of an offer. */
export const offerChangeSchema = Joi.object({
	title: textField(120),
	imageUrl: imageField.allow(null),
	productId: idField.allow(null),
	startsAt: momentField,
	endsAt: momentField,
}).custom(
	parsedBy((value) => (value.endsAt <= value.startsAt ? refused('offer_dates', { field: 'endsAt' }) : { value })),
)

/** A whole offer. */
export const offerSchema = requiring(offerChangeSchema, ['title', 'startsAt', 'endsAt'])
