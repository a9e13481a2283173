import Joi from 'joi'
import { amountField, parsedBy, phoneField, textField } from './fields.js'
import { LIMITS } from './limits.js'
import { refused } from './typedText.js'

const parseVersion = (value) => (/^\d{1,4}\.\d{1,4}\.\d{1,4}$/.test(value) ? { value } : refused('version_format'))

/** Any part of the shop's settings. */
export const settingsChangeSchema = Joi.object({
	sellerName: textField(100),
	sellerPhone: phoneField.allow(null),
	sellerAddress: textField(200).allow(''),
	minAppVersion: textField(20).custom(parsedBy(parseVersion)),
	creditCeiling: amountField(0, LIMITS.maxAmount),
	creditWhileLate: Joi.boolean(),
	lateSms: Joi.boolean(),
	dailyNewNumberCodes: Joi.number().integer().min(0).max(1_000_000),
})
