import type { ReactNode } from "react"
import { MAX_ATTEMPT_COUNT } from "../../helpers/proof"
import type { DisplayedMission } from "../../hooks/useStudentMissions"
import { DetailScreen } from "../layout/DetailScreen"
import { Badge } from "../ui/Badge"

interface MissionFrameProps {
	mission: DisplayedMission
	footer?: ReactNode
	children: ReactNode
}

export function MissionFrame({ mission, footer, children }: MissionFrameProps) {
	const redoCount = mission.attempts.filter(({ status }) => status === "redo").length
	const attemptNumber = Math.min(redoCount + 1, MAX_ATTEMPT_COUNT)
	return (
		<DetailScreen
			title="Mission"
			headerRight={
				redoCount > 0 && <Badge label={`Attempt ${attemptNumber} of ${MAX_ATTEMPT_COUNT}`} />
			}
			footer={footer}
		>
			{children}
		</DetailScreen>
	)
}
