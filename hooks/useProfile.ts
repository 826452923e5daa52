import type { Profile } from "../types/records"
import { createRequiredContext } from "./createRequiredContext"

/** The signed-in user. It is always available, from the cache if need be. */
export const [ProfileContext, useProfile] = createRequiredContext<Profile>("ProfileContext")
