import { screen } from '@testing-library/react-native'
import { fill, see, tap, typeKeys } from '../../testing/phone'
import { onlyOrderOf, openProduct, rowOf } from '../../testing/purchases'
import { withShop } from '../../testing/shop'

const shop = withShop('--now', '2027-01-31T10:00:00Z')

const openSimulator = async (fields) => {
	const opened = await openProduct(shop, fields)
	await tap('Buy on credit')
	await see('Your credit')
	return opened
}

const expectFact = async (label, value) => expect((await rowOf(label)).getByText(value)).toBeOnTheScreen()
const continueButton = () => screen.getByRole('button', { name: 'Continue' })

test('acceptance check 2: the simulator splits 100,000 at 20% over 6 months, and names the minimum', async () => {
	await openSimulator()
	await tap('Monthly', 'radio')
	await tap('6 months', 'radio')

	await typeKeys('Down payment', '20000')
	await expectFact('Credit total', '120,000 FCFA')
	await expectFact('Cost of credit', '+ 20,000 FCFA')
	expect(screen.getByLabelText('16,666 FCFA / month')).toBeOnTheScreen()
	expect(screen.getByText('6 installments, the last one 16,670')).toBeOnTheScreen()
	expect(continueButton()).toBeDisabled()

	await typeKeys('Down payment', '10000')
	expect(screen.getByRole('alert', { name: 'Minimum 24,000' })).toBeOnTheScreen()
	expect(continueButton()).toBeDisabled()

	await typeKeys('Down payment', '24000')
	expect(screen.queryByRole('alert')).toBeNull()
	expect(continueButton()).toBeEnabled()
})

test('an amount reads the same however it is typed or pasted', async () => {
	await openSimulator()
	for (const text of ['25000', '25 000', '25.000', '25,000', '25000 FCFA', '25 000,00']) {
		for (const enter of [fill, typeKeys]) {
			await fill('Down payment', '30000')
			await enter('Down payment', text)
			expect(screen.getByLabelText('15,833 FCFA / month')).toBeOnTheScreen()
			expect(continueButton()).toBeEnabled()
		}
	}
})

test('an amount that cannot be used says why', async () => {
	await openSimulator()
	const refusals = [
		['25,5', 'FCFA has no decimals. Enter a whole amount.'],
		['vingt mille', 'Write the amount in digits, like 25 000.'],
		['', 'Minimum 24,000'],
		['119 001', 'Maximum 119,000'],
		['500000', 'Maximum 119,000'],
	]
	for (const [text, message] of refusals) {
		await fill('Down payment', text)
		expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen()
		expect(continueButton()).toBeDisabled()
	}
})

test('dates are estimated from the shop’s day, and the whole schedule opens', async () => {
	await openSimulator()
	await tap('3 months', 'radio')
	await expectFact('First due', 'around 28 Feb 2027')
	await expectFact('Last due', 'around 30 Apr 2027')

	await tap('See the schedule')
	await expectFact('No. 2 · around 31 Mar 2027', '32,000 FCFA')
})

test('the order is the plan that the simulator showed', async () => {
	const { buyer } = await openSimulator()
	await tap('One more')
	expect(screen.getByLabelText('Down payment')).toHaveDisplayValue('48 000')
	await tap('Daily', 'radio')
	await tap('365 days', 'radio')
	await fill('Down payment', '50.000')
	await tap('Continue')

	await expectFact('Then, daily', '364 × 520 and 720')
	await tap('Pay 50,000 FCFA')
	await see('Your payment of 50,000 FCFA has arrived.')
	expect(await onlyOrderOf(buyer)).toMatchObject({
		qty: 2,
		frequency: 'daily',
		count: 365,
		creditTotal: 240_000,
		paidTotal: 50_000,
	})
})

test('Back from Checkout shows the plan that was confirmed last', async () => {
	await openSimulator()
	await tap('Continue')
	await tap('Change the plan')
	await tap('3 months', 'radio')
	await fill('Down payment', '30000')
	await tap('Continue')
	await see('3 × 30,000')

	await tap('Back')
	await see('Your credit')
	expect(screen.getByRole('radio', { name: '3 months' })).toBeChecked()
	expect(screen.getByLabelText('Down payment')).toHaveDisplayValue('30 000')
})

test('two units show the price of one, at Checkout too', async () => {
	await openSimulator()
	await tap('One more')
	await tap('Continue')
	await see('× 2')
	expect(screen.getByText('100,000 FCFA each, cash')).toBeOnTheScreen()
})

test('a down payment that no wallet can pay is refused', async () => {
	await openSimulator({ cashPrice: 2_400_000 })
	await fill('Down payment', '2 100 000')
	await see(/^A wallet can pay at most 2,000,000 FCFA at once\. Lower the down payment/)
	expect(continueButton()).toBeDisabled()
})
