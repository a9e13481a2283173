import { problemText } from '@installment-shopping/rules'
import { Alert, Box, Button, Card, Stack } from '@mui/material'
import { useIsMutating } from '@tanstack/react-query'
import { useState } from 'react'
import { Form, SaveButton, Title, useNotify, useRedirect, useResourceContext } from 'react-admin'
import { Link, useParams } from 'react-router'
import { shopNow } from '../api/client.js'
import { useReading } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { Loaded } from '../ui/Loaded.jsx'
import { readForm, typedOf } from './forms.js'
import { useSave } from './useSave.js'

const OpenForm = ({ form, record, children }) => {
	const { t, language } = useI18n()
	const [resource, notify, redirect] = [useResourceContext(), useNotify(), useRedirect()]
	// Held for the life of the form: a refresh must neither wipe what is typed nor move the stock that was seen.
	const [opened] = useState(record)
	const send = useSave(form, opened)
	const [failure, setFailure] = useState(null)
	const isUploading = useIsMutating({ mutationKey: ['upload'] }) > 0

	const check = (typed) =>
		Object.fromEntries(
			readForm(form, typed)
				.problems.reverse()
				.map((problem) => [problem.field, problemText(problem, language)]),
		)

	const save = async (typed) => {
		setFailure(null)
		try {
			await send(typed)
		} catch (error) {
			setFailure(error.message)
			// Tells the form that it is still unsaved, so leaving it asks first.
			return { root: error.message }
		}
		notify('common.saved', { type: 'success' })
		return redirect('list', resource)
	}

	return (
		<Form
			defaultValues={typedOf(form, opened, language)}
			validate={check}
			onSubmit={save}
			noValidate
			warnWhenUnsavedChanges
			disableInvalidFormNotification
		>
			<Card sx={{ mt: 2, p: 2, maxWidth: 860 }}>
				{children}
				{failure && (
					<Alert severity="error" sx={{ mt: 2 }}>
						{failure}
					</Alert>
				)}
				<Stack direction="row" spacing={1} sx={{ mt: 2 }}>
					<SaveButton disabled={isUploading} />
					<Button component={Link} to={`/${resource}`}>
						{t('common.back')}
					</Button>
				</Stack>
			</Card>
		</Form>
	)
}

/**
 * Adds a record, or edits the one in the address. It stands in for react-admin's Edit, which opens on cached data
 * and resets the fields whenever the record is fetched again.
 */
export const RecordForm = (props) => {
	const [{ id }, resource] = [useParams(), useResourceContext()]
	// A new record waits for one reply too, which brings the shop's time.
	const reading = useReading(id ? `/staff/${resource}/${id}` : '/staff/session', { refetchOnWindowFocus: false })
	return (
		<>
			<Title title={`${resource}.${id ? 'edit' : 'add'}`} />
			<Loaded reading={reading}>
				{(record) => <OpenForm key={id} record={id ? record : props.form.blank(shopNow())} {...props} />}
			</Loaded>
		</>
	)
}

/** Fields side by side where there is room. */
export const FieldRow = ({ children }) => (
	<Box
		sx={{
			display: 'grid',
			columnGap: 2,
			gridTemplateColumns: 'repeat(auto-fit, minmax(240px, 1fr))',
			alignItems: 'start',
		}}
	>
		{children}
	</Box>
)
