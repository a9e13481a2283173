let lastTurn = Promise.resolve()

/**
 * Runs work on the phone's alerts after all that was asked before, so that a plan cannot outrun a push or a sign-out.
 * A failure is only logged: the inbox still has the news.
 */
export const inTurn = (work) => (lastTurn = lastTurn.then(work).catch((error) => console.warn(error)))
