import { Box } from '@mui/material'
import { Fragment } from 'react'
import { useTranslate } from 'react-admin'

/** Labelled values, keyed as a table's columns are. Those with no value are left out. */
export const Facts = ({ facts }) => {
	const t = useTranslate()
	return (
		<Box
			component="dl"
			sx={{ display: 'grid', gridTemplateColumns: 'auto 1fr', gap: '6px 16px', m: 0, typography: 'body2' }}
		>
			{Object.entries(facts)
				.filter(([, value]) => value)
				.map(([name, value]) => (
					<Fragment key={name}>
						<Box component="dt" sx={{ color: 'text.secondary', overflowWrap: 'normal' }}>
							{t(`columns.${name}`)}
						</Box>
						<Box component="dd" sx={{ m: 0, overflowWrap: 'anywhere' }}>
							{value}
						</Box>
					</Fragment>
				))}
		</Box>
	)
}
