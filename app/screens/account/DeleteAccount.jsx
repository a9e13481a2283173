import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useDispatch } from 'react-redux'
import { useOpenMattersQuery } from '../../api/accountApi'
import { isRefusal } from '../../api/client'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import { deleteAccount } from '../../store/session'
import Button from '../../ui/atoms/Button'
import ConfirmDialog from '../../ui/ConfirmDialog'
import Notice from '../../ui/Notice'

const KINDS = ['deliveries', 'payments', 'refunds']

const Question = ({ onDismiss }) => {
	const { t, failure } = useI18n()
	const dispatch = useDispatch()
	const navigation = useNavigation()
	const { data: matters, error: loadError, isFetching, refetch } = useOpenMattersQuery()
	const [{ isDeleting, error }, setAttempt] = useState({})

	const remove = async () => {
		setAttempt({ isDeleting: true })
		setAttempt({ error: await dispatch(deleteAccount()) })
	}

	const outstanding = error?.outstanding ?? matters?.outstanding
	if (outstanding > 0) {
		return (
			<ConfirmDialog
				visible
				title={t('account.delete.refused')}
				text={t('account.delete.debt', { outstanding })}
				confirm={{
					variant: 'primary',
					title: t('account.delete.seeOrders'),
					onPress: () => navigation.popTo(ROUTES.TABS, { screen: ROUTES.ORDERS }),
				}}
				dismissTitle={t('common.close')}
				onDismiss={onDismiss}
			/>
		)
	}

	// Nothing can be confirmed before the buyer has seen what is still open.
	const isUnknown = !matters && loadError && !isFetching
	const open = KINDS.flatMap((kind) => matters?.[kind].map((matter) => t(`account.delete.${kind}`, matter)) ?? [])
	const shownError = isUnknown ? loadError : error
	const mayBeDeleted = error && !isRefusal(error)
	return (
		<ConfirmDialog
			visible
			title={t('account.delete.question')}
			text={t('account.delete.text')}
			failure={mayBeDeleted ? t('account.delete.unconfirmed') : shownError && failure(shownError)}
			confirm={
				isUnknown
					? { variant: 'secondary', title: t('common.retry'), onPress: () => refetch() }
					: { title: t('account.delete.confirm'), loading: !matters || isDeleting, onPress: remove }
			}
			dismissTitle={t(mayBeDeleted || isDeleting ? 'common.close' : 'account.delete.keep')}
			onDismiss={onDismiss}
		>
			<Notice tone="warning" text={open.length > 0 && [...open, t('account.delete.unfollowed')].join('\n')} />
		</ConfirmDialog>
	)
}

/** Deletes the account, after a question that lists what is still open. A credit that is not repaid forbids it. */
const DeleteAccount = () => {
	const { t } = useI18n()
	const [isAsking, setIsAsking] = useState(false)
	return (
		<>
			<Button variant="danger" title={t('account.delete.action')} onPress={() => setIsAsking(true)} />
			{isAsking ? <Question onDismiss={() => setIsAsking(false)} /> : null}
		</>
	)
}

export default DeleteAccount
