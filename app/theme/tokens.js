import { PALETTE } from '@installment-shopping/rules'

/** Gaps and paddings. `block` parts the blocks of a screen. */
export const SPACE = { xs: 4, sm: 8, block: 12, md: 16, lg: 24, xl: 32 }

/** Corners. */
export const RADIUS = { sm: 12, md: 16, pill: 999 }

/** The least height of anything tappable, and the height of a field or the main button. */
export const SIZE = { touch: 44, control: 56 }

/** Rubik ships as one file per weight, so a weight is a family. */
export const FONT = { regular: 'Rubik-Regular', medium: 'Rubik-Medium', bold: 'Rubik-Bold' }

const type = (weight, fontSize, lineHeight) => ({ fontFamily: FONT[weight], fontSize, lineHeight })

/** Text styles. Medium gives emphasis; bold is for the hero amount. */
export const TYPE = {
	hero: type('bold', 40, 46),
	heroLong: type('bold', 28, 36),
	headline: type('medium', 24, 30),
	title: type('medium', 18, 24),
	subtitle: type('medium', 16, 22),
	input: type('regular', 16, 22),
	figure: type('medium', 20, 26),
	strong: type('medium', 14, 20),
	body: type('regular', 14, 20),
	label: type('medium', 12, 16),
	caption: type('regular', 12, 16),
}

/** The shop's colours. A card has a hairline only in the light theme. */
export const COLORS = {
	dark: { ...PALETTE.dark, border: PALETTE.dark.surface },
	light: { ...PALETTE.light, border: PALETTE.light.track },
}
