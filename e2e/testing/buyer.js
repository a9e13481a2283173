// Screens under the top one stay in the page, so only what is visible counts.
const shown = (locator) => locator.filter({ visible: true }).first()
const exactly = (name) => ({ name, exact: true })

/** What a buyer does in the app's web build. A name is an exact text or a pattern. */
export const buyerOn = (page) => {
	const control = (name, role = 'button') => shown(page.getByRole(role, exactly(name)))
	const field = (label) => shown(page.getByRole('textbox', exactly(label)))
	return {
		control,
		field,
		tap: (name, role) => control(name, role).click(),
		fill: (label, text) => field(label).fill(text),
		see: (text) => shown(page.getByText(text, { exact: true })).waitFor(),
	}
}

/** Opens the app at `path`, on a device where `{ token, user }` has signed in. */
export const openSignedIn = async (page, url, { token, user }, path = '') => {
	await page.goto(`${url}/health`)
	await page.evaluate(
		(entries) => Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value)),
		{
			'session-token': token,
			'persist:shop': JSON.stringify({ user: JSON.stringify(user), _persist: '{"version":1}' }),
		},
	)
	await page.goto(`${url}/app/${path}`)
}

/** Scales the text now on the page, as a phone's font size setting does. Icons and tab labels keep their size. */
export const enlargeText = (page, scale = 1.3) =>
	page.evaluate((factor) => {
		const sizes = [...document.querySelectorAll('[dir="auto"], input, textarea')]
			.filter((node) => !node.dataset.enlarged && !node.closest('[role="tab"]'))
			.map((node) => {
				const { fontFamily, fontSize, lineHeight } = getComputedStyle(node)
				return { node, fontFamily, fontSize, lineHeight }
			})
		for (const { node, fontSize, lineHeight } of sizes.filter(({ fontFamily }) => fontFamily.includes('Rubik'))) {
			node.dataset.enlarged = 'true'
			node.style.fontSize = `${parseFloat(fontSize) * factor}px`
			node.style.lineHeight = `${parseFloat(lineHeight) * factor}px`
		}
	}, scale)

/** The amounts on a French page that are split over two lines, or that pass the screen's edge. */
export const brokenAmountsOn = (page) =>
	page.evaluate(async () => {
		await document.fonts.ready
		const texts = [...document.querySelectorAll('[dir="auto"]')]
			.filter((element) => element.checkVisibility({ visibilityProperty: true }))
			.flatMap((element) => [...element.childNodes])
		const isBroken = (node, { 0: amount, index }) => {
			const range = new Range()
			range.setStart(node, index)
			range.setEnd(node, index + amount.length)
			return range.getClientRects().length > 1 || range.getBoundingClientRect().right > innerWidth
		}
		return texts
			.flatMap((node) => [...(node.data ?? '').matchAll(/\d+(\u00a0\d{3})+/g)].filter((match) => isBroken(node, match)))
			.map(([amount]) => amount)
	})
