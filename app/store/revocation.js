import { clearSecret, readSecret, saveSecret } from '../device/keychain'

// The tokens of sessions that have ended here, and that the server may still accept. They never open the app again.
const SECRET = 'revocation'

const readTokens = async () => JSON.parse((await readSecret(SECRET)) ?? '[]')
const saveTokens = (tokens) => (tokens.length > 0 ? saveSecret(SECRET, JSON.stringify(tokens)) : clearSecret(SECRET))

/** Keeps a token in the keychain until the server has ended its session. */
export const keepToRevoke = async (token) => saveTokens([...(await readTokens().catch(() => [])), token])

/** Asks the server to end those sessions. One that it does not confirm is kept for the next time. */
export const revokeSessions =
	() =>
	async (dispatch, getState, { send }) => {
		try {
			for (const token of await readTokens()) {
				const { error } = await send({ method: 'POST', url: '/auth/logout', data: {}, token })
				if (!error || error.status === 401) await saveTokens((await readTokens()).filter((other) => other !== token))
			}
		} catch {
			// The keychain cannot be read just now. Its tokens stay for the next time too.
		}
	}
