import { dayOf } from '@installment-shopping/rules'
import { Alert, Box, Button, Stack, TextField } from '@mui/material'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { Title, useTranslate } from 'react-admin'
import { shopNow } from '../api/client.js'
import { useShop } from '../api/hooks.js'
import { Hint } from '../ui/Text.jsx'
import { Section } from '../ui/Section.jsx'

// A plain link could not carry the staff token. The bytes stay a blob, since reading them as text drops the BOM.
const saveFile = (blob, name) => {
	const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: name })
	link.click()
	URL.revokeObjectURL(link.href)
}

const RangeForm = ({ today }) => {
	const t = useTranslate()
	const call = useShop()
	const [range, setRange] = useState({ from: `${today.slice(0, 8)}01`, to: today })
	const { mutate, isPending, error } = useMutation({
		mutationFn: (query) => call('GET', '/staff/ledger.csv', { query, read: (response) => response.blob() }),
		onSuccess: (blob, { from, to }) => saveFile(blob, `ledger-${from}-${to}.csv`),
	})
	const submit = (event) => {
		event.preventDefault()
		mutate(range)
	}
	return (
		<Stack component="form" spacing={2} onSubmit={submit} sx={{ alignItems: 'start' }}>
			<Stack direction="row" sx={{ columnGap: 2, flexWrap: 'wrap' }}>
				{['from', 'to'].map((end) => (
					<TextField
						key={end}
						type="date"
						required
						fullWidth={false}
						label={t(`ledger.${end}`)}
						value={range[end]}
						onChange={({ target }) => setRange({ ...range, [end]: target.value })}
						slotProps={{ inputLabel: { shrink: true, required: false } }}
					/>
				))}
			</Stack>
			{error && <Alert severity="error">{error.message}</Alert>}
			<Button type="submit" variant="contained" loading={isPending}>
				{t('ledger.download')}
			</Button>
		</Stack>
	)
}

/** The ledger for a range of days, as a file. The range starts as the shop's current month. */
export const Ledger = () => {
	const t = useTranslate()
	return (
		<Box sx={{ mt: 2, maxWidth: 640 }}>
			<Title title="resources.ledger.name" />
			<Section title={t('ledger.title')}>
				<Hint>{t('ledger.hint')}</Hint>
				<RangeForm today={dayOf(shopNow())} />
			</Section>
		</Box>
	)
}
