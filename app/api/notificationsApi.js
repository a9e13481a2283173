import { pagedList, baseApi } from './baseApi'

const INBOX_TAG = { type: 'Notification', id: 'inbox' }

/** The inbox. Each page also carries the `unread` count. */
export const notificationsApi = baseApi.injectEndpoints({
	endpoints: (build) => ({
		inbox: build.infiniteQuery({
			...pagedList(() => ({ url: '/notifications' })),
			providesTags: [INBOX_TAG],
		}),
		// The badge needs only this, which costs less than half the data of a page.
		unreadCount: build.query({
			query: () => '/notifications/unread',
			providesTags: ['Notification'],
			// While a screen covers the tabs, only news makes it worth reading again.
			keepUnusedDataFor: Infinity,
		}),
		markRead: build.mutation({
			query: (id) => ({ method: 'PATCH', url: `/notifications/${encodeURIComponent(id)}`, data: { read: true } }),
			invalidatesTags: ['Notification'],
		}),
		markOrderRead: build.mutation({
			query: (orderId) => ({ method: 'POST', url: '/notifications/read', data: { orderId } }),
			invalidatesTags: (data, error) => (error ? [] : [INBOX_TAG]),
			onQueryStarted: async (orderId, { dispatch, queryFulfilled }) => {
				const { data } = await queryFulfilled.catch(() => ({}))
				if (data) dispatch(notificationsApi.util.upsertQueryEntries([{ endpointName: 'unreadCount', value: data }]))
			},
		}),
		markAllRead: build.mutation({
			query: () => ({ method: 'POST', url: '/notifications/read', data: {} }),
			invalidatesTags: ['Notification'],
		}),
	}),
})

/** How many notifications of a loaded inbox are unread. */
export const unreadOf = (data) => data?.pages[0].unread ?? 0

export const {
	useInboxInfiniteQuery,
	useUnreadCountQuery,
	useMarkReadMutation,
	useMarkOrderReadMutation,
	useMarkAllReadMutation,
} = notificationsApi
