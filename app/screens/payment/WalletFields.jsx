import { OPERATORS, parsePhone, parseWallet } from '@installment-shopping/rules'
import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { tidyPhoneText } from '../../helpers/phoneText'
import { useI18n } from '../../hooks/useI18n'
import { selectUser } from '../../store/user'
import { SPACE } from '../../theme'
import Button from '../../ui/atoms/Button'
import Icon from '../../ui/atoms/Icon'
import PhoneField from '../../ui/atoms/PhoneField'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'
import Choices from '../../ui/Choices'
import { findOwnWallet } from './useWalletDefaults'

/** The operator and the wallet that pays. The full number lives in this form and nowhere else on the device. */
const WalletFields = ({ form, operators, isRetry }) => {
	const { t, problem } = useI18n()
	const user = useSelector(selectUser)
	const input = useRef(null)
	const { operator, walletNumber } = form.values
	const field = form.field('walletNumber')
	const phone = parsePhone(walletNumber).value
	// A whole number is checked against the operator at once; part of one, only on leaving the field.
	// The server checks the numbers of an operator that is newer than this app.
	const wrongPrefix = phone && operator in OPERATORS ? parseWallet(phone, operator).problem : undefined
	const operatorName = operators.find(({ id }) => id === operator)?.name
	const ownWallet = findOwnWallet(user, operator)

	// On a small screen the field may be out of sight when Pay is tapped.
	const refusedSubmits = field.error && !form.isSubmitting ? form.submitCount : 0
	useEffect(() => {
		if (refusedSubmits) input.current.focus()
	}, [refusedSubmits])

	// A number that the buyer typed stays. The account's own follows the operator, but a retry never fills it in unasked.
	const chooseOperator = (chosen) => {
		const isOwn = (walletNumber === '' && !isRetry) || phone === user.phone
		form.setValues({
			...form.values,
			operator: chosen,
			walletNumber: isOwn ? findOwnWallet(user, chosen) : walletNumber,
		})
	}

	return (
		<>
			<View style={styles.group}>
				<Text tone="muted">{t('payment.payWith')}</Text>
				<Choices
					label={t('payment.payWith')}
					columns={2}
					options={operators.map(({ id, name }) => ({ value: id, title: name }))}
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
				label={t('payment.wallet', { operator: operatorName ?? 'Mobile Money' })}
				autoComplete="off"
				readOnly={form.isSubmitting}
				error={problem(wrongPrefix) ?? field.error}
				suffix={phone && operator && !wrongPrefix ? <Icon name="circle-check" size={20} tone="success" /> : null}
			/>
			{walletNumber === '' && ownWallet ? (
				<Button
					variant="link"
					title={t('payment.useOwnNumber', { number: tidyPhoneText(ownWallet) })}
					onPress={() => field.onChangeText(ownWallet)}
					style={styles.ownNumber}
				/>
			) : null}
			<Row style={styles.note}>
				<Icon name="lock" size={12} tone="muted" />
				<Text variant="caption" tone="muted" style={styles.privacy}>
					{t('payment.privacy')}
				</Text>
			</Row>
		</>
	)
}

const styles = StyleSheet.create({
	ownNumber: { alignSelf: 'flex-start', marginVertical: -SPACE.sm },
	group: { gap: SPACE.xs },
	note: { alignItems: 'baseline' },
	privacy: { flex: 1 },
})

export default WalletFields
