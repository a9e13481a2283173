import { problemText } from '@installment-shopping/rules'
import { Alert, Box, Button, Card, Stack } from '@mui/material'
import { useIsMutating } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { Form, SaveButton, Title, useNotify, useResourceContext } from 'react-admin'
import { useFormContext } from 'react-hook-form'
import { useBeforeUnload, useNavigate, useParams } from 'react-router'
import { shopNow } from '../api/client.js'
import { useShopQuery } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { Loaded } from '../ui/Loaded.jsx'
import { readForm } from './fields.js'
import { useEditing } from './useEditing.js'

const KeepDraft = ({ editing: { keep, hasEdits } }) => {
	const { watch } = useFormContext()
	useEffect(() => watch((typed) => keep(typed)).unsubscribe, [watch, keep])
	// A draft goes with its tab, so closing the tab asks first.
	useBeforeUnload((event) => hasEdits() && event.preventDefault())
	return null
}

const OpenForm = ({ onLeave, onRestart, children, ...target }) => {
	const { t, language } = useI18n()
	const { form } = target
	const notify = useNotify()
	const editing = useEditing(target)
	const [failure, setFailure] = useState(null)
	const isUploading = useIsMutating({ mutationKey: ['upload'] }) > 0

	const check = (typed) =>
		Object.fromEntries(
			readForm(form, typed)
				.problems.reverse()
				.map((problem) => [problem.field, problemText(problem, language)]),
		)

	const submit = async (typed) => {
		setFailure(null)
		try {
			const saved = await editing.save(typed)
			notify(form.doneText?.(t, saved) ?? 'common.saved', { type: 'success' })
			await (onLeave ?? onRestart)()
		} catch ({ message, body }) {
			// react-admin shows what is returned under the fields.
			if (body?.field in form.fields) return { [body.field]: message }
			setFailure(message)
		}
	}

	const discard = () => {
		editing.discard()
		onRestart()
	}

	return (
		<Form
			defaultValues={editing.initialValues}
			validate={check}
			onSubmit={submit}
			noValidate
			disableInvalidFormNotification
		>
			<KeepDraft editing={editing} />
			<Card sx={{ mt: 2, p: 2, maxWidth: 860 }}>
				{editing.isResumed && (
					<Alert severity="info" sx={{ mb: 2 }} action={<Button onClick={discard}>{t('common.discard')}</Button>}>
						{t('common.draftKept')}
					</Alert>
				)}
				{children}
				{failure && (
					<Alert severity="error" sx={{ mt: 2 }}>
						{failure}
					</Alert>
				)}
				<Stack direction="row" spacing={1} sx={{ mt: 2 }}>
					<SaveButton alwaysEnable={editing.isResumed && !isUploading} disabled={isUploading} />
					{onLeave && <Button onClick={onLeave}>{t('common.back')}</Button>}
				</Stack>
			</Card>
		</Form>
	)
}

/**
 * A form on the record that the shop has at `readPath`, or on a blank one. It stands in for react-admin's Edit, which
 * opens on cached data and resets the fields whenever the record is fetched again.
 */
export const ShopForm = ({ readPath, ...props }) => {
	const [round, setRound] = useState(0)
	const query = useShopQuery(readPath, { enabled: Boolean(readPath), refetchInterval: false })
	const restart = async () => {
		if (readPath) await query.refetch()
		setRound(round + 1)
	}
	const open = (record) => <OpenForm key={round} record={record} isNew={!readPath} onRestart={restart} {...props} />
	return readPath ? <Loaded query={query}>{open}</Loaded> : open(props.form.blank(shopNow()))
}

/** Adds a record to the current resource, or edits the one in the URL, and then returns to the list. */
export const RecordForm = (props) => {
	const { id } = useParams()
	const resource = useResourceContext()
	const navigate = useNavigate()
	const path = `/staff/${resource}`
	const toList = () => navigate(`/${resource}`)
	return (
		<>
			<Title title={`${resource}.${id ? 'edit' : 'add'}`} />
			<ShopForm key={id} path={path} readPath={id && `${path}/${id}`} onLeave={toList} {...props} />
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
