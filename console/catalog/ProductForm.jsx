import { creditTermsOf, findFirstPaymentProblem, LIMITS } from '@installment-shopping/rules'
import { Alert } from '@mui/material'
import { BooleanInput, ReferenceInput, SelectInput, TextInput } from 'react-admin'
import { useWatch } from 'react-hook-form'
import { readForm } from '../forms/fields.js'
import { FieldRow, RecordForm } from '../forms/RecordForm.jsx'
import { useI18n } from '../locales/useI18n.js'
import { Heading } from '../ui/Text.jsx'
import { PRODUCT_FORM } from './forms.js'
import { PicturesInput } from './PicturesInput.jsx'
import { hasValidTerms, PlanRates } from './PlanRates.jsx'

/** Warns of a price that no wallet can pay at once. Such a product can be saved, but its orders are refused. */
const PriceWarning = () => {
	const { t, money } = useI18n()
	const { value: product, problems } = readForm(PRODUCT_FORM, useWatch())
	const cashTotal = product.cashPrice
	const creditTerms = hasValidTerms(problems) && creditTermsOf(product, 1)
	const isCashRefused = findFirstPaymentProblem({ cashTotal })
	const isCreditRefused = creditTerms && findFirstPaymentProblem({ cashTotal, downPayment: creditTerms.minDown })
	const warning = (text) => (
		<Alert severity="warning" sx={{ mb: 1 }}>
			{t(`products.aboveLimit.${text}`, { max: money(LIMITS.maxPayment) })}
		</Alert>
	)
	return (
		<>
			{isCashRefused && warning('cash')}
			{isCreditRefused && warning('credit')}
		</>
	)
}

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
		<TextInput source="keywords" helperText="products.help.keywords" />
		<FieldRow>
			<TextInput source="cashPrice" helperText="products.help.cashPrice" />
			<TextInput source="stock" helperText="products.help.stock" />
		</FieldRow>
		<PriceWarning />
		<BooleanInput source="active" helperText={false} />
		<Heading text="pictures.title" />
		<PicturesInput source="imageUrls" max={LIMITS.maxImages} hint="products.help.pictures" />
		<Heading text="orders.mode.credit" />
		<FieldRow>
			<TextInput source="allowedDailyDays" helperText="products.help.days" />
			<TextInput source="allowedMonthlyMonths" helperText="products.help.months" />
		</FieldRow>
		<FieldRow>
			<TextInput source="creditMarkupPct" helperText="products.help.terms" />
			<TextInput source="minDownPct" helperText="products.help.terms" />
		</FieldRow>
		<PlanRates />
	</RecordForm>
)
