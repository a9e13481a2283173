const BRAND = { primary: '#6759EF', onPrimary: '#FFFFFF' }

/** The shop's colours, for the app and the console. Each text colour holds 4.5:1 on the background and on a surface. */
export const PALETTE = {
	dark: {
		...BRAND,
		background: '#0E0E1C',
		surface: '#1E2039',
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
		track: '#D5D8E3',
		text: '#1A1A1A',
		muted: '#5B6270',
		accent: '#5546DB',
		success: '#136F35',
		warning: '#9A4A00',
		danger: '#C01C33',
	},
}
