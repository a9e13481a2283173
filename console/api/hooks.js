import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useLogoutIfAccessDenied, useNotify } from 'react-admin'
import { callShop } from './client.js'

/** `callShop`, signing out on a 401. It still throws, so that an ended session never passes for a success. */
export const useShop = () => {
	const signOutIfDenied = useLogoutIfAccessDenied()
	return (...request) =>
		callShop(...request).catch(async (error) => {
			await signOutIfDenied(error)
			throw error
		})
}

/** Reads an address of the shop. Nothing is kept once the page closes, so a page never opens on old figures. */
export const useReading = (path, options) => {
	const call = useShop()
	return useQuery({ queryKey: [path], queryFn: () => call('GET', path), gcTime: 0, ...options })
}

/**
 * A change, sent to `path`. `doneText` words its result. What is on screen is read again either way, since a
 * refusal usually means that someone else got there first.
 */
export const useAction = (path, doneText, method = 'POST') => {
	const [call, notify, queryClient] = [useShop(), useNotify(), useQueryClient()]
	return useMutation({
		mutationFn: (body) => call(method, path, { body }),
		onSuccess: (result) => notify(doneText(result), { type: 'success' }),
		onError: (error) => notify(error.message, { type: 'error', autoHideDuration: null }),
		onSettled: () => queryClient.invalidateQueries(),
	})
}

/** Whether this shop is the demo, which has no TLS. A live shop is on HTTPS, so it is never asked and logs no 404. */
export const useIsDemo = () =>
	useQuery({
		queryKey: ['isDemo'],
		queryFn: () => fetch('/demo/state').then(({ ok }) => ok),
		enabled: location.protocol === 'http:',
		staleTime: Infinity,
	}).data === true
