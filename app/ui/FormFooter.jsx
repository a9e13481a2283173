import { useI18n } from '../hooks/useI18n'
import Button from './atoms/Button'
import Notice from './Notice'

/** A form's main button, "Save" unless titled, under the reason why the last try failed. */
const FormFooter = ({ form, title }) => {
	const { t } = useI18n()
	return (
		<>
			<Notice text={form.failure} />
			<Button title={title ?? t('common.save')} loading={form.isSubmitting} onPress={form.submit} />
		</>
	)
}

export default FormFooter
