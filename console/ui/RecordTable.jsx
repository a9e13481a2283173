import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow, Typography } from '@mui/material'
import { useTranslate } from 'react-admin'
import { useNavigate } from 'react-router'
import { alignmentOf, stackedWhenNarrow } from './tableLayout.js'

/** Rows under headings. `columns` maps a heading's key to what a row shows there; `linkOf` makes rows open a page. */
export const RecordTable = ({ rows, columns, empty, linkOf }) => {
	const [t, navigate] = [useTranslate(), useNavigate()]
	const names = Object.keys(columns).filter((name) => columns[name])
	if (rows.length === 0) return <Typography sx={{ p: 2, color: 'text.secondary' }}>{t(empty)}</Typography>
	const opening = (row) => ({
		hover: true,
		sx: { cursor: 'pointer' },
		onClick: ({ target }) => target.closest('a') || navigate(linkOf(row)),
	})
	return (
		<TableContainer sx={{ containerType: 'inline-size' }}>
			<Table size="small" sx={{ '& tbody tr:last-child td': { border: 0 }, ...stackedWhenNarrow(names) }}>
				<TableHead>
					<TableRow>
						{names.map((name) => (
							<TableCell key={name} {...alignmentOf(name)}>
								{t(`columns.${name}`)}
							</TableCell>
						))}
					</TableRow>
				</TableHead>
				<TableBody>
					{rows.map((row) => (
						<TableRow key={row.id} {...(linkOf && opening(row))}>
							{names.map((name) => (
								<TableCell key={name} data-label={t(`columns.${name}`)} {...alignmentOf(name)}>
									<div>{columns[name](row)}</div>
								</TableCell>
							))}
						</TableRow>
					))}
				</TableBody>
			</Table>
		</TableContainer>
	)
}
