import { TablePagination } from '@mui/material'
import { useState } from 'react'
import { useTranslate } from 'react-admin'
import { RecordTable } from './RecordTable.jsx'

const PAGE_SIZE = 12

/** A table of rows that are all at hand but may be hundreds. It opens on the page of row number `startAt`, from 0. */
export const PagedTable = ({ rows, startAt = 0, ...table }) => {
	const t = useTranslate()
	const [page, setPage] = useState(Math.floor(startAt / PAGE_SIZE))
	return (
		<>
			<RecordTable rows={rows.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE)} {...table} />
			{rows.length > PAGE_SIZE && (
				<TablePagination
					component="div"
					count={rows.length}
					page={page}
					onPageChange={(event, chosen) => setPage(chosen)}
					rowsPerPage={PAGE_SIZE}
					rowsPerPageOptions={[]}
					labelDisplayedRows={(range) => t('common.range', range)}
					getItemAriaLabel={(type) => t(`ra.navigation.${type}`)}
					showFirstButton
					showLastButton
				/>
			)}
		</>
	)
}
