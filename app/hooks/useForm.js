import { validate } from '@installment-shopping/rules'
import { useFormik } from 'formik'
import { useRef } from 'react'
import { useI18n } from './useI18n'

/**
 * Formik over one of the rules' schemas. `onSubmit` gets the cleaned values, once however fast the taps. If it
 * throws a call's error, that shows under the field it names, or else in `failure`.
 */
export const useForm = ({ schema, initialValues, onSubmit }) => {
	const i18n = useI18n()
	const isSending = useRef(false)

	const formik = useFormik({
		initialValues,
		validate: (values) =>
			Object.fromEntries(validate(schema, values).problems.map((problem) => [problem.field, i18n.problem(problem)])),
		onSubmit: async (values, { setFieldError, setStatus }) => {
			setStatus(undefined)
			try {
				await onSubmit(validate(schema, values).value)
			} catch (error) {
				if (error.field in values) setFieldError(error.field, i18n.failure(error))
				else setStatus(error)
			}
		},
	})

	const submit = async () => {
		if (isSending.current) return
		isSending.current = true
		await formik.submitForm()
		isSending.current = false
	}

	/** The props that tie a field atom to a value. */
	const field = (name) => ({
		value: formik.values[name],
		onChangeText: (text) => formik.setFieldValue(name, text),
		// Leaving an empty field says nothing: the message would move the button that is being tapped.
		onBlur: () => formik.values[name] && formik.setFieldTouched(name),
		error: formik.touched[name] ? formik.errors[name] : undefined,
	})

	return { ...formik, submit, field, failure: formik.status && i18n.failure(formik.status) }
}
