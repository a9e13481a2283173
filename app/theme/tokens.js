/** Gaps and paddings. */
export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 }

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

const BRAND = { primary: '#6759EF', onPrimary: '#FFFFFF' }

/** Each text colour holds 4.5:1 on the background and on a surface. */
export const COLORS = {
	dark: {
		...BRAND,
		background: '#0E0E1C',
		surface: '#1E2039',
		border: '#1E2039',
		track: '#35375A',
		text: '#F7F7F7',
		muted: '#9DA3B4',
		accent: '#A79FFF',
		success: '#7BFFB1',
		warning: '#FF9F43',
		danger: '#FF7A8A',
	},
	light: {
		...BRAND,
		background: '#FFFFFF',
		surface: '#F0F1F7',
		border: '#D5D8E3',
		track: '#D5D8E3',
		text: '#1A1A1A',
		muted: '#5B6270',
		accent: '#5546DB',
		success: '#136F35',
		warning: '#9A4A00',
		danger: '#C01C33',
	},
}
