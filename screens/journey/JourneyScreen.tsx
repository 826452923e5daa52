import { useMemo, useState } from "react"
import { JourneyPath } from "../../components/journey/JourneyPath"
import { PatchSheet, type JourneyPatch } from "../../components/journey/PatchSheet"
import { ClassTabScreen } from "../../components/layout/TabScreen"
import { QueryContent } from "../../components/ui/QueryContent"
import { createJourneyRows } from "../../helpers/journeyRows"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useRefreshOnReturn } from "../../hooks/useRefreshOnReturn"
import { useSession } from "../../hooks/useSession"
import { useStudentMissions } from "../../hooks/useStudentMissions"

function ClassJourney({ classId }: { classId: string }) {
	const { invalidate } = useSession()
	const [selectedPatch, setSelectedPatch] = useState<JourneyPatch>()
	const query = useApiQuery("/me/journey", { query: { classId } })
	useRefreshOnReturn(query.refresh)
	// The mission list's statuses include the submissions that are still queued.
	const missions = useStudentMissions(classId).data
	const values = query.data?.items
	const rows = useMemo(() => {
		const statuses = new Map(missions?.map(({ missionId, status }) => [missionId, status]))
		return values && createJourneyRows(values, statuses)
	}, [values, missions])

	return (
		<QueryContent query={{ ...query, data: rows }} skeleton="path">
			{(loadedRows) => (
				<>
					<JourneyPath
						classId={classId}
						rows={loadedRows}
						refresh={() => invalidate("/me")}
						onPatchPress={setSelectedPatch}
					/>
					{selectedPatch && (
						<PatchSheet {...selectedPatch} onClose={() => setSelectedPatch(undefined)} />
					)}
				</>
			)}
		</QueryContent>
	)
}

export function JourneyScreen() {
	return (
		<ClassTabScreen title="Journey">{({ id }) => <ClassJourney classId={id} />}</ClassTabScreen>
	)
}
