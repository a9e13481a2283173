import { baseApi } from './baseApi'

/** Sign-in, the profile, and what deleting the account would leave open. */
export const accountApi = baseApi.injectEndpoints({
	endpoints: (build) => ({
		requestCode: build.mutation({ query: (data) => ({ method: 'POST', url: '/auth/code', data }) }),
		verifyCode: build.mutation({ query: (data) => ({ method: 'POST', url: '/auth/verify', data }) }),
		profile: build.query({ query: () => '/me', providesTags: ['Profile'] }),
		updateProfile: build.mutation({
			query: (data) => ({ method: 'PATCH', url: '/me', data }),
			// Replies can cross, so the profile is read again once they are in. The inbox is worded in its language.
			invalidatesTags: (user, error, { language }) => (user ? ['Profile', language && 'Notification'] : []),
		}),
		openMatters: build.query({
			query: () => '/me/deletion',
			providesTags: ['Order', 'OrderSummary'],
			keepUnusedDataFor: 0,
		}),
	}),
})

export const {
	useRequestCodeMutation,
	useVerifyCodeMutation,
	useProfileQuery,
	useUpdateProfileMutation,
	useOpenMattersQuery,
} = accountApi
