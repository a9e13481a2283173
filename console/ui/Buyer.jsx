import { formatPhone } from '@installment-shopping/rules'
import { Box } from '@mui/material'
import { useI18n } from '../locales/useI18n.js'
import { Aside } from './Hint.jsx'

/** A buyer's name and number, flagged when the account is deleted. */
export const Buyer = ({ buyer }) => {
	const { t, day } = useI18n()
	if (buyer.erasedAt) return <Aside>{t('buyer.erased', { day: day(buyer.erasedAt) })}</Aside>
	return (
		<>
			<Box sx={{ overflowWrap: 'anywhere' }}>{buyer.fullName || t('buyer.unnamed')}</Box>
			<Box sx={{ whiteSpace: 'nowrap' }}>
				<Aside>{formatPhone(buyer.phone)}</Aside>
			</Box>
			{buyer.eraseBy && <Box sx={{ color: 'error.main' }}>{t('buyer.deleted', { day: day(buyer.eraseBy) })}</Box>}
		</>
	)
}
