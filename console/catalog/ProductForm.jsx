import { LIMITS } from '@installment-shopping/rules'
import { Typography } from '@mui/material'
import { BooleanInput, ReferenceInput, SelectInput, TextInput, useTranslate } from 'react-admin'
import { PRODUCT_FORM } from './forms.js'
import { PicturesInput } from './PicturesInput.jsx'
import { PlanRates } from './PlanRates.jsx'
import { FieldRow, RecordForm } from './RecordForm.jsx'

const Heading = ({ text }) => (
	<Typography variant="h6" component="h2" sx={{ my: 1 }}>
		{useTranslate()(text)}
	</Typography>
)

/** A product, with the yearly rate of each of its plans. Numbers are text fields, which the rules read. */
export const ProductForm = () => (
	<RecordForm form={PRODUCT_FORM}>
		<FieldRow>
			<TextInput source="name" />
			<ReferenceInput source="categoryId" reference="categories">
				<SelectInput optionText="name" translateChoice={false} />
			</ReferenceInput>
		</FieldRow>
		<TextInput source="description" multiline minRows={2} />
		<FieldRow>
			<TextInput source="cashPrice" helperText="products.help.cashPrice" />
			<TextInput source="stock" helperText="products.help.stock" />
		</FieldRow>
		<BooleanInput source="active" helperText={false} />
		<Heading text="pictures.title" />
		<PicturesInput source="imageUrls" max={LIMITS.maxImages} hint="products.help.pictures" />
		<Heading text="orders.mode.credit" />
		<FieldRow>
			<TextInput source="creditMarkupPct" />
			<TextInput source="minDownPct" />
		</FieldRow>
		<FieldRow>
			<TextInput source="allowedDailyDays" helperText="products.help.days" />
			<TextInput source="allowedMonthlyMonths" helperText="products.help.months" />
		</FieldRow>
		<PlanRates />
	</RecordForm>
)
