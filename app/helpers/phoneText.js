import { nationalNumber, parsePhone } from '@installment-shopping/rules'
import { formatWithMask } from 'react-native-mask-input'

const PAIRS = [...'## ## ## ## ##'].map((mark) => (mark === '#' ? /\d/ : mark))

/**
 * What a phone field shows. Only a number that the parser accepts is formatted: a mask on raw text would turn a
 * pasted +225… into another number.
 */
export const tidyPhoneText = (text) => {
	const { value } = parsePhone(text)
	return value ? formatWithMask({ text: nationalNumber(value), mask: PAIRS }).masked : text
}
