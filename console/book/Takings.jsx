import { CHANNELS } from '@installment-shopping/rules'
import { Stack } from '@mui/material'
import { Link } from 'react-admin'
import { useI18n } from '../locales/useI18n.js'
import { ordersPath } from '../ui/links.jsx'
import { PagedTable } from '../ui/PagedTable.jsx'
import { Section } from '../ui/Section.jsx'
import { Caption } from '../ui/Text.jsx'

const sum = (takings) => takings.reduce((total, { amount }) => total + amount, 0)

/** Takings as one amount, which leads to the orders that it was paid on. */
const Amount = ({ takings, filter }) => <Link to={ordersPath(filter)}>{useI18n().money(sum(takings))}</Link>

/** One channel's takings: those paid in the app, then those that each person recorded. */
const ChannelTakings = ({ takings, filter }) => {
	const { t } = useI18n()
	const authors = [...new Set(takings.map(({ recordedBy }) => recordedBy))]
	return (
		<Stack spacing={0.5}>
			{authors.map((author) => (
				<div key={author ?? ''}>
					<Amount
						takings={takings.filter(({ recordedBy }) => recordedBy === author)}
						filter={{ ...filter, ...(author ? { recordedBy: author } : { direct: false }) }}
					/>
					{author && <Caption>{t('directPayments.by', { name: author })}</Caption>}
				</div>
			))}
		</Stack>
	)
}

/** The money that came in, for the whole period and then by day, with a column for each channel that was used. */
export const Takings = ({ takings, from, to }) => {
	const { t, day } = useI18n()
	const days = [...new Set(takings.map((taking) => taking.day))].map((id) => ({
		id,
		label: day(id),
		takings: takings.filter((taking) => taking.day === id),
		filter: { paidFrom: id, paidTo: id },
	}))
	const period = {
		id: 'all',
		label: <strong>{t('book.allDays')}</strong>,
		takings,
		filter: { paidFrom: from, paidTo: to },
	}
	const inChannel = (rows, channel) => rows.filter((taking) => taking.channel === channel)
	const channelColumn = (channel) => (row) =>
		inChannel(row.takings, channel).length > 0 && (
			<ChannelTakings takings={inChannel(row.takings, channel)} filter={{ ...row.filter, channel }} />
		)
	const usedChannels = CHANNELS.filter((channel) => inChannel(takings, channel).length > 0)
	const columns = {
		date: ({ label }) => label,
		...Object.fromEntries(usedChannels.map((channel) => [`channels.${channel}`, channelColumn(channel)])),
		total: (row) => (
			<strong>
				<Amount takings={row.takings} filter={row.filter} />
			</strong>
		),
	}
	return (
		<Section title={t('book.takings')} flush>
			<PagedTable rows={days.length > 0 ? [period, ...days] : []} columns={columns} empty="book.noTakings" />
		</Section>
	)
}
