import { useRef } from "react"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import type { Attempt } from "../../helpers/studentMissions"
import { useClass } from "../../hooks/useActiveClass"
import { useRefreshControl } from "../../hooks/useRefreshControl"
import type { DisplayedMission } from "../../hooks/useStudentMissions"
import { needsAttention } from "../../hooks/useUploadQueue"
import { useWithdrawal } from "../../hooks/useWithdrawal"
import { ArchivedNotice } from "../ui/ArchivedNotice"
import { Button } from "../ui/Button"
import { ScrollContent } from "../ui/ScrollContent"
import { UploadCard } from "../uploads/UploadCard"
import { AttemptCard } from "./AttemptCard"
import { AttemptHistory } from "./AttemptHistory"
import { MissionBrief } from "./MissionBrief"
import { MissionFrame } from "./MissionFrame"
import { MissionStatusCard } from "./MissionStatusCard"
import { OutcomeAction } from "./OutcomeAction"

/** Absent when the attempt's class is archived or the student has left it. */
function WithdrawButton({ releaseId, attempt }: { releaseId: string; attempt: Attempt }) {
	const attemptClass = useClass(attempt.classId)
	const withdrawAttempt = useWithdrawal(releaseId, attempt)
	if (!attemptClass || attemptClass.archived) return null
	return (
		<Button
			label="Take it back"
			icon="arrow-undo"
			variant="tonal"
			isCompact
			onPress={withdrawAttempt}
		/>
	)
}

interface MissionOutcomeProps {
	mission: DisplayedMission
	refresh: () => Promise<unknown>
}

/** The detail screen of a mission that is queued, sent, finished or in an archived class. */
export function MissionOutcome({ mission, refresh }: MissionOutcomeProps) {
	const { classId, releaseId, status, attempts, queuedSubmission, queuedWithdrawal } = mission
	const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
	const refreshControl = useRefreshControl(refresh)
	const isArchived = useClass(classId)?.archived
	const isLimitReached = status === "attempt_limit_reached"
	const lastAttempt = attempts.at(-1)
	// After a redo with attempts left, the last attempt belongs to the history.
	const currentAttempt = isLimitReached || lastAttempt?.status !== "redo" ? lastAttempt : undefined

	return (
		<MissionFrame
			mission={mission}
			footer={(!isArchived || isLimitReached) && <OutcomeAction mission={mission} />}
		>
			<ScrollContent ref={scrollRef} refreshControl={refreshControl}>
				{isArchived && <ArchivedNotice />}
				{queuedSubmission && <UploadCard item={queuedSubmission} />}
				{queuedWithdrawal && needsAttention(queuedWithdrawal) && (
					<UploadCard item={queuedWithdrawal} />
				)}
				{currentAttempt && (
					<MissionStatusCard key={status} mission={mission} latestAttempt={currentAttempt} />
				)}
				<MissionBrief mission={mission} />
				{currentAttempt && (
					<AttemptCard title="Your proof" attempt={currentAttempt} classId={classId}>
						{currentAttempt.status === "submitted" && (
							<WithdrawButton releaseId={releaseId} attempt={currentAttempt} />
						)}
					</AttemptCard>
				)}
				<AttemptHistory
					scrollRef={scrollRef}
					attempts={attempts.filter((attempt) => attempt !== currentAttempt)}
					classId={classId}
				/>
			</ScrollContent>
		</MissionFrame>
	)
}
