import { useEffect } from 'react'
import { useSelector } from 'react-redux'
import { useUpdateProfileMutation } from '../../api/accountApi'
import { useIsOnline } from '../../hooks/useIsOnline'
import { selectUser } from '../../store/user'

/** Saves a field of the profile that the device decides, whenever the server holds another value and is in reach. */
export const useProfileSync = (field, value) => {
	const isOnline = useIsOnline()
	const saved = useSelector((state) => selectUser(state)?.[field])
	const [updateProfile] = useUpdateProfileMutation()
	useEffect(() => {
		if (isOnline && value && saved !== undefined && saved !== value) updateProfile({ [field]: value })
	}, [field, isOnline, saved, updateProfile, value])
}
