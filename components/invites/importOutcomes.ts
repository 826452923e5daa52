import type { AccentName } from "../../helpers/theme"
import type { Schemas } from "../../types/records"
import type { IconName } from "../ui/Icon"

export type ImportOutcome = Schemas["ImportedRow"]["outcome"]

/** What needs the coordinator's attention comes first. */
export const OUTCOME_ORDER: ImportOutcome[] = ["error", "skip", "invite", "enroll", "unchanged"]

export const OUTCOME_BADGES: Record<
	ImportOutcome,
	{ label: string; accent: AccentName; icon: IconName }
> = {
	error: { label: "Problem", accent: "red", icon: "alert-circle" },
	skip: { label: "Skipped", accent: "amber", icon: "remove-circle" },
	invite: { label: "Invite", accent: "green", icon: "ticket" },
	enroll: { label: "Add to class", accent: "sky", icon: "person-add" },
	unchanged: { label: "No change", accent: "neutral", icon: "checkmark" },
}

/** The number of people that an import invites or adds to a class. */
export function countChanges({ counts }: Schemas["ImportResult"]): number {
	return counts.invite + counts.enroll
}
