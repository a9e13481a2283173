import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow, Typography } from '@mui/material'
import { useTranslate } from 'react-admin'
import { useNavigate } from 'react-router'
import { cellProps, stackedWhenNarrow } from './tableLayout.js'

/** Rows under headings. `columns` maps a heading's key to what a row shows there; `rowPath` makes rows open a page. */
export const RecordTable = ({ rows, columns, empty, rowPath }) => {
	const t = useTranslate()
	const navigate = useNavigate()
	const names = Object.keys(columns).filter((name) => columns[name])
	if (rows.length === 0) return <Typography sx={{ p: 2, color: 'text.secondary' }}>{t(empty)}</Typography>
	const linkProps = (row) => ({
		hover: true,
		sx: { cursor: 'pointer' },
		onClick: ({ target }) => {
			// Not when a link or a button was pressed, or text was selected to copy.
			if (!target.closest('a, button') && getSelection().isCollapsed) navigate(rowPath(row))
		},
	})
	return (
		<TableContainer sx={{ containerType: 'inline-size' }}>
			<Table size="small" sx={{ '& tbody tr:last-child td': { border: 0 }, ...stackedWhenNarrow(names) }}>
				<TableHead>
					<TableRow>
						{names.map((name) => (
							<TableCell key={name} {...cellProps(name)}>
								{t(`columns.${name}`)}
							</TableCell>
						))}
					</TableRow>
				</TableHead>
				<TableBody>
					{rows.map((row) => (
						<TableRow key={row.id} {...(rowPath && linkProps(row))}>
							{names.map((name) => (
								<TableCell key={name} data-label={t(`columns.${name}`)} {...cellProps(name)}>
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
