import { MINUTE } from '@installment-shopping/rules'
import { Box, Card, CardActionArea, Stack, Typography } from '@mui/material'
import { Link, Title } from 'react-admin'
import { Link as RouterLink } from 'react-router'
import { useShopQuery } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { ordersPath } from '../ui/links.jsx'
import { Loaded } from '../ui/Loaded.jsx'
import { RecordTable } from '../ui/RecordTable.jsx'
import { Section } from '../ui/Section.jsx'
import { Caption } from '../ui/Text.jsx'
import { Takings } from './Takings.jsx'

const Figure = ({ name, amount, count, filter, color }) => {
	const { t, money } = useI18n()
	return (
		<Card>
			<CardActionArea component={RouterLink} to={ordersPath(filter)} sx={{ p: 2, height: '100%' }}>
				<Caption>{t(`book.${name}`)}</Caption>
				<Typography variant="h5" component="p" sx={{ color, fontWeight: 600 }}>
					{money(amount)}
				</Typography>
				<Caption>{t('book.credits', { smart_count: count })}</Caption>
			</CardActionArea>
		</Card>
	)
}

const Ageing = ({ ageing }) => {
	const { t, money } = useI18n()
	const path = ({ minDays, maxDays }) => ordersPath({ minDaysLate: minDays, ...(maxDays && { maxDaysLate: maxDays }) })
	const columns = {
		daysLate: (band) => <Link to={path(band)}>{t(band.maxDays ? 'book.band' : 'book.lastBand', band)}</Link>,
		credits: ({ credits }) => credits,
		arrears: ({ arrears }) => money(arrears),
		balance: ({ outstanding }) => money(outstanding),
	}
	return (
		<Section title={t('book.ageing')} flush>
			<RecordTable rows={ageing.map((band) => ({ ...band, id: band.minDays }))} columns={columns} rowPath={path} />
		</Section>
	)
}

const Figures = ({ book }) => (
	<Stack spacing={2} sx={{ mt: 2, maxWidth: 1000 }}>
		<Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: 'repeat(auto-fit, minmax(220px, 1fr))' }}>
			<Figure name="outstanding" amount={book.outstanding} count={book.credits} filter={{ owing: true }} />
			<Figure name="dueNow" amount={book.dueNow} count={book.dueCredits} filter={{ due: true }} />
			<Figure
				name="arrears"
				amount={book.arrears}
				count={book.lateCredits}
				filter={{ late: true }}
				color={book.arrears > 0 ? 'error.main' : undefined}
			/>
		</Box>
		<Ageing ageing={book.ageing} />
		<Takings takings={book.takings} from={book.takingsFrom} to={book.takingsTo} />
	</Stack>
)

/** What the shop is owed and what it took. It adds up every open credit, so it is polled slowly. */
export const Book = () => (
	<>
		<Title title="resources.book.name" />
		<Loaded query={useShopQuery('/staff/portfolio', { refetchInterval: MINUTE })}>
			{(book) => <Figures book={book} />}
		</Loaded>
	</>
)
