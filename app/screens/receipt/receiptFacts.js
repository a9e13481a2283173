const describeSettling = ({ kind, count, applied, completed, partial }, { t, money }) => {
	if (applied === 0) return []
	if (kind !== 'installment') return [[t('receipt.purpose'), t([`payment.kinds.${kind}`, 'receipt.payment'])]]
	const completedCount = completed && completed.last - completed.first + 1
	return [
		completed && [
			t('receipt.completed', { count: completedCount }),
			t('receipt.range', { ...completed, total: count, count: completedCount }),
		],
		partial && [t('receipt.partial', partial), t('receipt.partPaid', { ...partial, amount: money(partial.amount) })],
	]
}

const describeSource = (receipt, { t }, nameOperator) => {
	const { channel, operator, walletNumber, providerRef } = receipt
	if (channel === 'cash') {
		return [
			[t('receipt.method'), t('orders.direct.cash')],
			[t('receipt.reference'), providerRef],
		]
	}
	return [
		channel
			? [t('receipt.method'), t('orders.direct.transfer', { operator: nameOperator(channel) })]
			: [t('receipt.operator'), nameOperator(operator)],
		// Anyone can pay an operator's link, so this is only the number that the buyer typed.
		walletNumber && [t('receipt.numberGiven'), walletNumber],
		[t('receipt.transaction'), providerRef],
	]
}

const toFacts = (pairs) => pairs.filter(Boolean).map(([label, value]) => ({ label, value }))

/** What a receipt says, as three groups of `{ label, value }`. The screen and the shared text both come from here. */
export const listReceiptFacts = (receipt, i18n, nameOperator) => {
	const { t, money } = i18n
	const { qty, productName, orderRef, amount, applied, balanceAfter } = receipt
	return {
		purchase: toFacts([
			[t('receipt.for'), qty > 1 ? `${qty} × ${productName}` : productName],
			[t('payment.order'), orderRef],
			...describeSettling(receipt, i18n),
			applied < amount && [t('receipt.givenBack'), money(amount - applied)],
		]),
		balance: toFacts([[t('receipt.balanceAfter'), money(balanceAfter)]]),
		source: toFacts(describeSource(receipt, i18n, nameOperator)),
	}
}
