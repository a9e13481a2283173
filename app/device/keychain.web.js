// A browser has no secure store. The web build is for the demo and tests.
const storageKey = (name) => `${name}-token`

export const readSecret = async (name) => localStorage.getItem(storageKey(name))

export const saveSecret = async (name, text) => localStorage.setItem(storageKey(name), text)

export const clearSecret = async (name) => localStorage.removeItem(storageKey(name))
