import { shopApi } from './shopApi'

/** Sign-in and the profile. */
export const accountApi = shopApi.injectEndpoints({
	endpoints: (build) => ({
		requestCode: build.mutation({ query: (data) => ({ method: 'POST', url: '/auth/code', data }) }),
		verifyCode: build.mutation({ query: (data) => ({ method: 'POST', url: '/auth/verify', data }) }),
		profile: build.query({ query: () => '/me' }),
		updateProfile: build.mutation({ query: (data) => ({ method: 'PATCH', url: '/me', data }) }),
	}),
})

export const { useRequestCodeMutation, useVerifyCodeMutation, useProfileQuery, useUpdateProfileMutation } = accountApi
