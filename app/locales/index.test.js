import * as en from './en'
import * as fr from './fr'
import i18n from '.'

const listEntries = (strings, path = '') =>
	Object.entries(strings).flatMap(([name, value]) =>
		typeof value === 'string' ? [[path + name, value]] : listEntries(value, `${path}${name}.`),
	)

const listPlaceholders = (strings) =>
	Object.fromEntries(listEntries(strings).map(([key, text]) => [key, (text.match(/(?<={{)\w+/g) ?? []).sort()]))

test('French and English have the same strings, with the same blanks', () => {
	expect(listPlaceholders(fr)).toEqual(listPlaceholders(en))
})

test('plurals and amounts come out right without the plural rules that Hermes lacks', () => {
	const plan = (lng, count) => i18n.t('orders.share.plan.daily', { lng, count, installment: 16_000 })
	expect(plan('en', 1)).toBe('1 installment of 16,000\u00a0FCFA')
	expect(plan('fr', 2)).toBe('2 versements de 16\u00a0000\u00a0FCFA, un par jour')
})
