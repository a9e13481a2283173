import { SECOND } from '@installment-shopping/rules'
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useLogoutIfAccessDenied, useNotify } from 'react-admin'
import { callShop } from './client.js'

/** How often a visible page is read again, since buyers and colleagues change what it shows. */
export const POLL_INTERVAL = 4 * SECOND

/** `callShop`, signing out on a 401. It still throws, so that an ended session never passes for a success. */
export const useShop = () => {
	const signOutIfDenied = useLogoutIfAccessDenied()
	return (...request) =>
		callShop(...request).catch(async (error) => {
			await signOutIfDenied(error)
			throw error
		})
}

/** Reads a path and keeps it current. Nothing is cached once the page closes, so it never opens on old figures. */
export const useShopQuery = (path, options) => {
	const call = useShop()
	return useQuery({
		queryKey: [path],
		queryFn: () => call('GET', path),
		gcTime: 0,
		refetchInterval: POLL_INTERVAL,
		...options,
	})
}

/** As `useShopQuery`, for a list that loads more on request. Its data is the items of all the loaded pages. */
export const useShopPages = (group, path, filter) => {
	const call = useShop()
	return useInfiniteQuery({
		queryKey: [group, path, filter],
		queryFn: ({ pageParam }) => call('GET', path, { query: { ...filter, cursor: pageParam } }),
		initialPageParam: null,
		getNextPageParam: ({ next }) => next,
		select: ({ pages }) => pages.flatMap(({ items }) => items),
		gcTime: 0,
		refetchInterval: POLL_INTERVAL,
	})
}

/** The signed-in member of staff. The shell reads this first and polls it, so other components only share it. */
export const useMember = () => useShopQuery('/staff/session', { refetchInterval: false, refetchOnMount: false }).data

/** The server enforces the roles. The console only hides what a clerk would be refused. */
export const useIsOwner = () => useMember()?.role === 'owner'

/** A function that reads everything on screen again, and resolves when that is done. */
export const useRefresh = () => {
	const queryClient = useQueryClient()
	return () => queryClient.invalidateQueries()
}

/**
 * A change, sent to `path` as `mutate({ body, key })`. `doneText` gives the message for its result. The screen is read
 * again either way, since a refusal usually means that someone else got there first.
 */
export const useAction = ({ method = 'POST', path, doneText, onSuccess, isShownInForm }) => {
	const call = useShop()
	const notify = useNotify()
	const refresh = useRefresh()
	return useMutation({
		mutationFn: (request) => call(method, path, request),
		onSuccess: (result) => {
			onSuccess?.()
			notify(doneText(result), { type: 'success' })
		},
		onError: (error) => {
			if (!isShownInForm?.(error)) notify(error.message, { type: 'error', autoHideDuration: null })
		},
		onSettled: refresh,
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
