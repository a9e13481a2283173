// A browser has no secure store. The web build is for the demo and tests.
const KEY = 'session-token'

export const readToken = async () => localStorage.getItem(KEY)

export const saveToken = async (token) => localStorage.setItem(KEY, token)

export const clearToken = async () => localStorage.removeItem(KEY)
