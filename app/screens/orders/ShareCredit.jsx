import {
	debtOf,
	hasSchedule,
	isConfirmed,
	paidThroughOf,
	installmentAmountsOf,
	totalOf,
} from '@installment-shopping/rules'
import { useShop } from '../../api/sellerApi'
import { listSellerLines } from '../../helpers/sellerLines'
import { useI18n } from '../../hooks/useI18n'
import { useShare } from '../../hooks/useShare'
import Button from '../../ui/atoms/Button'

const listCreditLines = (order, now, { t, money, day, moment }) => {
	const { arrears, dueNow, balance, lastDueOn } = debtOf(order, now)
	const installment = installmentAmountsOf(order, 1).amount
	const last = installmentAmountsOf(order, order.count).amount
	const paidThrough = balance > 0 && paidThroughOf(order)
	const fact = (key, value) => t('common.fact', { label: t(key), value })
	return [
		t('orders.share.title', { ref: order.ref, moment: moment(now) }),
		`${order.qty} × ${order.productName}`,
		fact('orders.share.cashPrice', money(order.cashTotal)),
		fact('checkout.creditTotal', money(totalOf(order))),
		fact('checkout.downPayment', money(order.downPayment)),
		t(`orders.share.plan.${order.frequency}`, { count: order.count, installment }),
		last !== installment && fact('orders.share.lastInstallment', money(last)),
		lastDueOn && fact('orders.share.lastDueOn', day(lastDueOn)),
		fact('orders.paid', money(order.paidTotal)),
		paidThrough && t('orders.schedule.paidThrough', { day: day(paidThrough) }),
		fact('orders.balance', money(balance)),
		dueNow > 0 && fact('orders.dueNow', money(dueNow)),
		arrears > 0 && fact('orders.share.arrears', money(arrears)),
		order.closedAs && t([`orders.closed.${order.closedAs}`, 'orders.closed.other']),
	]
}

/** Shares a credit's terms and where it stands, as plain text. */
const ShareCredit = ({ order, now }) => {
	const i18n = useI18n()
	const shop = useShop()
	const share = useShare()
	if (!hasSchedule(order) || !isConfirmed(order)) return null
	const shareCredit = () =>
		share([...listCreditLines(order, now, i18n), ...listSellerLines(shop, i18n.t)].filter(Boolean).join('\n'))
	return <Button variant="secondary" icon="share-nodes" title={i18n.t('orders.share.action')} onPress={shareCredit} />
}

export default ShareCredit
