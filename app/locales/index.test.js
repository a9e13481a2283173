import * as en from './en'
import * as fr from './fr'
import i18n from '.'

const entriesOf = (strings, path = '') =>
	Object.entries(strings).flatMap(([name, value]) =>
		typeof value === 'string' ? [[path + name, value]] : entriesOf(value, `${path}${name}.`),
	)

const blanksOf = (strings) =>
	Object.fromEntries(entriesOf(strings).map(([key, text]) => [key, (text.match(/(?<={{)\w+/g) ?? []).sort()]))

test('French and English have the same strings, with the same blanks', () => {
	expect(blanksOf(fr)).toEqual(blanksOf(en))
})

test('plurals and amounts come out right without the plural rules that Hermes lacks', () => {
	const arrears = (lng, count) => i18n.t('orders.arrears', { lng, count, amount: 16_000 })
	expect(arrears('en', 1)).toBe('1 installment is late: 16,000\u00a0FCFA.')
	expect(arrears('fr', 2)).toBe('2 versements en retard\u00a0: 16\u00a0000\u00a0FCFA.')
})
