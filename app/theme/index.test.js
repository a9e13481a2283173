import Color from 'color'
import { THEMES } from '.'

const TEXT_TONES = ['text', 'muted', 'accent', 'success', 'warning', 'danger']

const over = (ground, wash) => Color(ground).mix(Color(wash).alpha(1), Color(wash).alpha())

describe.each(Object.values(THEMES))('the $mode theme', ({ colors, tint }) => {
	test.each(TEXT_TONES)('%s text holds 4.5:1 on the background, on a card and in a badge', (tone) => {
		const grounds = [Color(colors.background), Color(colors.surface), over(colors.surface, tint(tone))]
		for (const ground of grounds) expect(Color(colors[tone]).contrast(ground)).toBeGreaterThanOrEqual(4.5)
	})

	test('the main button’s text holds 4.5:1', () => {
		expect(Color(colors.onPrimary).contrast(Color(colors.primary))).toBeGreaterThanOrEqual(4.5)
	})
})
