import { OPERATORS } from '@installment-shopping/rules'
import { useI18n } from '../hooks/useI18n'
import Field from './atoms/Field'
import Text from './atoms/Text'
import Choices from './Choices'

const OPERATOR_OPTIONS = Object.entries(OPERATORS).map(([value, { name }]) => ({ value, title: name }))

/** The name and the preferred operator, in a form over the rules' `profileSchema`. */
const ProfileFields = ({ form }) => {
	const { t } = useI18n()
	return (
		<>
			<Field label={t('auth.fullName')} autoComplete="name" autoCapitalize="words" {...form.field('fullName')} />
			<Text tone="muted">{t('auth.operator')}</Text>
			<Choices
				label={t('auth.operator')}
				columns={2}
				options={[...OPERATOR_OPTIONS, { value: null, title: t('auth.noOperator') }]}
				value={form.values.preferredOperator}
				onChange={(operator) => form.setFieldValue('preferredOperator', operator)}
			/>
		</>
	)
}

export default ProfileFields
