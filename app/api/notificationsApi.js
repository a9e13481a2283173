import { createAction } from '@reduxjs/toolkit'
import { pagedList, baseApi } from './baseApi'

/** The inbox. Each page also carries the `unread` count. */
export const notificationsApi = baseApi.injectEndpoints({
	endpoints: (build) => ({
		inbox: build.infiniteQuery({ ...pagedList(() => ({ url: '/notifications' })), providesTags: ['Notification'] }),
		markRead: build.mutation({
			query: (id) => ({ method: 'PATCH', url: `/notifications/${encodeURIComponent(id)}`, data: { read: true } }),
			invalidatesTags: ['Notification'],
		}),
		markAllRead: build.mutation({
			query: () => ({ method: 'POST', url: '/notifications/read', data: {} }),
			invalidatesTags: ['Notification'],
		}),
	}),
})

/** Says that the server's inbox has news. It is read again when the tabs are in sight. */
export const inboxChanged = createAction('inbox/changed')

/** How many notifications of a loaded inbox are unread. */
export const unreadOf = (data) => data?.pages[0].unread ?? 0

export const { useInboxInfiniteQuery, useMarkReadMutation, useMarkAllReadMutation } = notificationsApi
