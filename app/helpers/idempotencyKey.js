import { nanoid } from '@reduxjs/toolkit'

/** Names one attempt at a money call. The server keeps keys per buyer, so it needs no secrecy. */
export const newIdempotencyKey = () => nanoid(32)
