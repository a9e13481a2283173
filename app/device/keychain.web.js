// A browser has no secure store. The web build is for the demo and tests.
const keyOf = (name) => `${name}-token`

export const readSecret = async (name) => localStorage.getItem(keyOf(name))

export const saveSecret = async (name, text) => localStorage.setItem(keyOf(name), text)

export const clearSecret = async (name) => localStorage.removeItem(keyOf(name))
