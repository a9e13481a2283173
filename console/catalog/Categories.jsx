import { Link, TextInput } from 'react-admin'
import { CursorList } from '../ui/CursorList.jsx'
import { DeleteRecord } from './DeleteRecord.jsx'
import { CATEGORY_FORM } from './forms.js'
import { FieldRow, RecordForm } from '../forms/RecordForm.jsx'

const COLUMNS = {
	category: ({ id, name }) => <Link to={`/categories/${id}`}>{name}</Link>,
	rank: ({ sortOrder }) => sortOrder,
	action: ({ id, name }) => <DeleteRecord id={id} name={name} />,
}

/** The categories, in the order that the app shows them. */
export const CategoryList = () => <CursorList columns={COLUMNS} addLabel="categories.add" empty="categories.empty" />

/** A category's name and place. */
export const CategoryForm = () => (
	<RecordForm form={CATEGORY_FORM}>
		<FieldRow>
			<TextInput source="name" />
			<TextInput source="sortOrder" helperText="categories.rankHelp" />
		</FieldRow>
	</RecordForm>
)
