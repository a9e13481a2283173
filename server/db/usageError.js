/** A mistake in how a command was called or set up. It is shown as one message, with no stack. */
export class UsageError extends Error {}
