import { OPERATORS, parsePhone, parseWallet } from '@installment-shopping/rules'
import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useI18n } from '../../hooks/useI18n'
import { selectUser } from '../../store/user'
import { SPACE } from '../../theme'
import Icon from '../../ui/atoms/Icon'
import PhoneField from '../../ui/atoms/PhoneField'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'
import Choices from '../../ui/Choices'
import { ownWalletOf } from './useWalletDefaults'

/** The operator and the wallet that pays. The full number lives in this form and nowhere else on the device. */
const WalletFields = ({ form, operators }) => {
	const { t, problem } = useI18n()
	const user = useSelector(selectUser)
	const input = useRef(null)
	const { operator, walletNumber } = form.values
	const field = form.field('walletNumber')
	const phone = parsePhone(walletNumber).value
	// A whole number is checked against the operator at once; part of one, only on leaving the field.
	const wrongPrefix = phone && operator ? parseWallet(phone, operator).problem : undefined

	// On a small screen the field may be out of sight when Pay is tapped.
	const refusedSubmits = field.error && !form.isSubmitting ? form.submitCount : 0
	useEffect(() => {
		if (refusedSubmits) input.current.focus()
	}, [refusedSubmits])

	// A number that the buyer typed stays; the account's own follows the operator.
	const chooseOperator = (chosen) => {
		const isOwn = walletNumber === '' || phone === user.phone
		form.setValues({ ...form.values, operator: chosen, walletNumber: isOwn ? ownWalletOf(user, chosen) : walletNumber })
	}

	return (
		<>
			<View style={styles.group}>
				<Text tone="muted">{t('payment.payWith')}</Text>
				<Choices
					label={t('payment.payWith')}
					columns={2}
					options={operators.map(({ id }) => ({ value: id, title: OPERATORS[id].name }))}
					value={operator}
					onChange={chooseOperator}
					disabled={form.isSubmitting}
				/>
				{form.submitCount > 0 && form.errors.operator ? (
					<Text role="alert" tone="danger">
						{operator ? form.errors.operator : t('payment.chooseOperator')}
					</Text>
				) : null}
			</View>
			<PhoneField
				{...field}
				ref={input}
				label={t('payment.wallet')}
				autoComplete="off"
				readOnly={form.isSubmitting}
				error={problem(wrongPrefix) ?? field.error}
				suffix={phone && operator && !wrongPrefix ? <Icon name="circle-check" size={20} tone="success" /> : null}
			/>
			<Row style={styles.note}>
				<Icon name="lock" size={12} tone="muted" />
				<Text variant="caption" tone="muted" style={styles.privacy}>
					{t('payment.privacy')}
				</Text>
			</Row>
		</>
	)
}

const styles = StyleSheet.create({ group: { gap: SPACE.xs }, note: { alignItems: 'baseline' }, privacy: { flex: 1 } })

export default WalletFields
