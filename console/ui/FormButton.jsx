import { Button, MenuItem, TextField } from '@mui/material'
import { useState } from 'react'
import { useTranslate } from 'react-admin'
import { useDraft } from '../api/drafts.js'
import { useAction } from '../api/hooks.js'
import { ConfirmDialog, useDialog } from './ConfirmDialog.jsx'

/** A field of a `FormButton`. With `choices`, a map from values to labels, it is a list to pick from. */
const Field = ({ choices, inputMode, help, error, onChange, ...props }) => (
	<TextField
		select={Boolean(choices)}
		error={Boolean(error)}
		helperText={error ?? help}
		onChange={({ target }) => onChange(target.value)}
		autoComplete="off"
		slotProps={{ htmlInput: { inputMode } }}
		{...props}
	>
		{Object.entries(choices ?? {}).map(([value, label]) => (
			<MenuItem key={value} value={value}>
				{label}
			</MenuItem>
		))}
	</TextField>
)

const withoutBlanks = (values) => Object.fromEntries(Object.entries(values).filter(([, text]) => text.trim() !== ''))

// Most refusals name their field. For one that does not, a field can claim it by `errorCode`.
const findFieldInError = (fields, error) =>
	error?.body &&
	Object.keys(fields).find((name) => name === error.body.field || fields[name].errorCode === error.body.code)

const FormDialog = ({ action, question, fields, toBody = (values) => values, above, below, color, onClose }) => {
	const [typed, setTyped, clearDraft] = useDraft(`${action.path} ${Object.keys(fields)}`, {})
	// One key for every try, so that a try whose reply was lost is not applied again.
	const [key] = useState(() => crypto.randomUUID())
	const close = () => {
		clearDraft()
		onClose()
	}
	const { mutate, isPending, error, reset } = useAction({
		...action,
		onSuccess: close,
		isShownInForm: (failure) => findFieldInError(fields, failure),
	})
	const values = Object.fromEntries(
		Object.entries(fields).map(([name, { initial = '' }]) => [name, typed[name] ?? initial]),
	)
	const fieldInError = findFieldInError(fields, error)
	const send = (extra) => mutate({ key, body: { ...toBody(withoutBlanks(values)), ...extra } })
	const change = (name, text) => {
		setTyped({ ...typed, [name]: text })
		if (fieldInError === name) reset()
	}

	return (
		<ConfirmDialog {...question} color={color} isBusy={isPending} onConfirm={() => send()} onClose={close}>
			{above}
			{Object.entries(fields).map(([name, { initial, errorCode, ...field }], position) => (
				<Field
					key={name}
					autoFocus={position === 0}
					value={values[name]}
					error={fieldInError === name ? error.message : undefined}
					onChange={(text) => change(name, text)}
					{...field}
				/>
			))}
			{below?.({ error, send })}
		</ConfirmDialog>
	)
}

/**
 * A button that opens a small form and sends it. `action` is as for `useAction`, and `fields` maps each name to
 * `{ label, help, initial, choices, inputMode }`. The server checks what is typed, and its refusal shows under the field.
 */
export const FormButton = ({ children, color, variant = 'outlined', size, ...form }) => {
	const dialog = useDialog()
	return (
		<>
			<Button {...{ color, variant, size }} loading={dialog.isOpening} onClick={dialog.open}>
				{children}
			</Button>
			{dialog.isOpen && <FormDialog {...form} color={color} onClose={dialog.close} />}
		</>
	)
}

/** The field in which staff say why they make an exception. */
export const useReasonField = () => {
	const t = useTranslate()
	return { label: t('columns.reason'), help: t('common.reasonHelp'), multiline: true }
}
