import { Refusal } from '../http/refusal.js'

/** Refuses a clerk. For an action that is the owner's only in some cases; otherwise use `ownerOnly`. */
export const requireOwner = (staff) => {
	if (staff.role !== 'owner') throw new Refusal(403, 'owner_only')
}

/** A route's options, with the route closed to clerks. They are refused before their input is looked at. */
export const ownerOnly = (options) => ({ ...options, preParsing: async (request) => requireOwner(request.staff) })
