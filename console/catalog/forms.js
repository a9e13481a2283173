import { after, CASH_ONLY_TERMS, categorySchema, DAY, offerSchema, productSchema } from '@installment-shopping/rules'
import { AMOUNT, AS_IS, COUNTS, INTEGER, MOMENT, OPTIONAL, PERCENT, TEXT } from '../forms/fields.js'

const hasNoTerms = (product) => Object.entries(CASH_ONLY_TERMS).every(([name, value]) => product[name] === value)
const hasPlan = (product) => product.allowedDailyDays.length + product.allowedMonthlyMonths.length > 0

/** What the product form holds. The stock is sent with the figure that it was changed from. */
export const PRODUCT_FORM = {
	schema: productSchema,
	fields: {
		name: TEXT,
		categoryId: TEXT,
		description: TEXT,
		keywords: TEXT,
		imageUrls: AS_IS,
		cashPrice: AMOUNT,
		stock: INTEGER,
		active: AS_IS,
		creditMarkupPct: PERCENT,
		minDownPct: PERCENT,
		allowedDailyDays: COUNTS,
		allowedMonthlyMonths: COUNTS,
	},
	blank: () => ({ imageUrls: [], active: true }),
	// Terms that nobody gave stay blank, so the form asks for them once a plan is typed.
	prepare: (product) =>
		hasNoTerms(product) && !hasPlan(product)
			? { ...product, creditMarkupPct: undefined, minDownPct: undefined }
			: product,
	complete: (changes, opened) => ('stock' in changes ? { ...changes, stockSeen: opened.stock } : changes),
	doneText: (t, { stock }) => t('products.saved', { stock }),
}

/** What the category form holds. */
export const CATEGORY_FORM = {
	schema: categorySchema,
	fields: { name: TEXT, sortOrder: INTEGER },
	blank: () => ({ sortOrder: 0 }),
}

/** What the offer form holds. A new offer runs for a week from now. */
export const OFFER_FORM = {
	schema: offerSchema,
	fields: { title: TEXT, productId: OPTIONAL, imageUrl: OPTIONAL, startsAt: MOMENT, endsAt: MOMENT },
	blank: (now) => ({ startsAt: now, endsAt: after(now, 7 * DAY) }),
}
