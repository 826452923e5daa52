import { useSWRConfig } from "swr"
import {
	addPendingAttempt,
	removePendingAttempt,
	type Attempt,
	type StudentMission,
} from "../helpers/studentMissions"
import type { Schemas } from "../types/records"
import { useSessionEvent } from "./useSession"

/** Writes applied submissions and withdrawals to the cache, in case the refetch after them fails. */
export function useMissionCacheUpdates(): void {
	const { mutate } = useSWRConfig()

	function updateMissions(update: (mission: StudentMission) => StudentMission): Promise<unknown> {
		return mutate<Schemas["Page_StudentMission_"]>(
			(key) => String(key).startsWith("/me/missions"),
			(page) => page && { ...page, items: page.items.map(update) },
			{ revalidate: false },
		)
	}

	useSessionEvent((event) => {
		if (event.type !== "writeApplied") return
		const { write, result } = event
		if (write.type === "createSubmission" && result) {
			return updateMissions((mission) => addPendingAttempt(mission, result as Attempt))
		}
		if (write.type === "withdrawSubmission") {
			return updateMissions((mission) => removePendingAttempt(mission, write.submissionId))
		}
	})
}
