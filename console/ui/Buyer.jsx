import { Box } from '@mui/material'
import { useI18n } from '../locales/useI18n.js'
import { PhoneLink } from './links.jsx'
import { Alarming, Caption } from './Text.jsx'

/** A buyer's name and number, flagged when the account is deleted. `orderedAs` is the name that an order kept. */
export const Buyer = ({ buyer, orderedAs }) => {
	const { t, day } = useI18n()
	if (buyer.erasedAt) return <Caption>{t('buyer.erased', { day: day(buyer.erasedAt) })}</Caption>
	return (
		<>
			<Box sx={{ overflowWrap: 'anywhere' }}>
				{buyer.fullName || t('buyer.unnamed')}
				{orderedAs && orderedAs !== buyer.fullName && <Caption>{t('buyer.orderedAs', { name: orderedAs })}</Caption>}
			</Box>
			<PhoneLink phone={buyer.phone} />
			{buyer.eraseBy && <Alarming>{t('buyer.deleted', { day: day(buyer.eraseBy) })}</Alarming>}
		</>
	)
}
