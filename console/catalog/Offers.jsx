import { toEpochMs } from '@installment-shopping/rules'
import { AutocompleteInput, ReferenceInput, TextInput } from 'react-admin'
import { shopNow } from '../api/client.js'
import { useI18n } from '../locales/useI18n.js'
import { CursorList } from '../ui/CursorList.jsx'
import { Status } from '../ui/Status.jsx'
import { DeleteRecord } from './DeleteRecord.jsx'
import { OFFER_FORM } from './forms.js'
import { PictureLink } from '../ui/Picture.jsx'
import { PicturesInput } from './PicturesInput.jsx'
import { FieldRow, RecordForm } from '../forms/RecordForm.jsx'

// Not react-admin's DateTimeInput, which reads and writes in the browser's zone.
const MOMENT_INPUT = {
	type: 'datetime-local',
	helperText: 'offers.help.zone',
	slotProps: { inputLabel: { shrink: true } },
}

const displayStatus = ({ startsAt, endsAt, productHidden }, now) => {
	if (now >= toEpochMs(endsAt)) return 'ended'
	if (productHidden) return 'unseen'
	return now < toEpochMs(startsAt) ? 'scheduled' : 'running'
}

/** Offers past, running and to come. */
export const OfferList = () => {
	const { moment } = useI18n()
	const columns = {
		offer: ({ id, title, imageUrl }) => (
			<PictureLink to={`/offers/${id}`} picture={imageUrl}>
				{title}
			</PictureLink>
		),
		start: ({ startsAt }) => moment(startsAt),
		end: ({ endsAt }) => moment(endsAt),
		status: (offer) => <Status value={displayStatus(offer, shopNow())} />,
		action: ({ id, title }) => <DeleteRecord id={id} name={title} />,
	}
	return <CursorList columns={columns} addLabel="offers.add" empty="offers.empty" />
}

/** An offer, timed in Côte d'Ivoire. */
export const OfferForm = () => (
	<RecordForm form={OFFER_FORM}>
		<TextInput source="title" helperText="offers.help.title" />
		<ReferenceInput source="productId" reference="products">
			<AutocompleteInput optionText="name" translateChoice={false} helperText="offers.help.product" />
		</ReferenceInput>
		<FieldRow>
			<TextInput source="startsAt" {...MOMENT_INPUT} />
			<TextInput source="endsAt" {...MOMENT_INPUT} />
		</FieldRow>
		<PicturesInput source="imageUrl" hint="offers.help.picture" />
	</RecordForm>
)
