import { createSlice } from '@reduxjs/toolkit'
import { inboxChanged, notificationsApi } from '../api/notificationsApi'

// Whether the server's inbox has news that the cached one lacks.
const inbox = createSlice({
	name: 'inbox',
	initialState: { isStale: false },
	reducers: { refreshAsked: () => ({ isStale: false }) },
	extraReducers: (builder) => builder.addCase(inboxChanged, () => ({ isStale: true })),
	selectors: { selectIsInboxStale: (state) => state.isStale },
})

export const { selectIsInboxStale } = inbox.selectors
export default inbox.reducer

/** Reads the inbox again. */
export const refreshInbox = () => (dispatch) => {
	dispatch(inbox.actions.refreshAsked())
	dispatch(notificationsApi.util.invalidateTags(['Notification']))
}
