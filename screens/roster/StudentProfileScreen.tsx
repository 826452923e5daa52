import { DetailScreen } from "../../components/layout/DetailScreen"
import { PatchGrid } from "../../components/profile/PatchGrid"
import { ProfileCard } from "../../components/profile/ProfileCard"
import { ProgressCard } from "../../components/profile/ProgressCard"
import { StudentActionsCard } from "../../components/roster/StudentActionsCard"
import { ArchivedNotice } from "../../components/ui/ArchivedNotice"
import { QueryContent } from "../../components/ui/QueryContent"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { InlineUploadStatus } from "../../components/uploads/InlineUploadStatus"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useRefreshControl } from "../../hooks/useRefreshControl"
import { useIsTeaching } from "../../hooks/useTeachingClasses"
import { isPendingOrApplied, useQueueItems } from "../../hooks/useUploadQueue"
import type { ScreenProps } from "../../types/navigation"
import type { Profile } from "../../types/records"

export function StudentProfileScreen({ route }: ScreenProps<"StudentProfile">) {
	const { classId, userId } = route.params
	const query = useApiQuery("/users/{user_id}", { path: { user_id: userId } })
	const refreshControl = useRefreshControl(query.refresh)
	const canModerate = useIsTeaching(classId)
	const mutes = useQueueItems("muteStudent", (write) => write.userId === userId)
	const photoRemovals = useQueueItems("removeProfilePhoto", (write) => write.userId === userId)

	function renderProfile(profile: Profile) {
		const student = photoRemovals.some(isPendingOrApplied)
			? { ...profile, photoKey: null }
			: profile
		const membership = student.classes.find(({ id }) => id === classId)
		return (
			<ScrollContent refreshControl={refreshControl}>
				{membership?.archived && <ArchivedNotice />}
				<ProfileCard profile={student} />
				<ProgressCard title="Journey" progress={student.progress} />
				<PatchGrid patches={student.patches} progress={student.progress} />
				{canModerate && membership && (
					<StudentActionsCard student={student} membership={membership} />
				)}
				<InlineUploadStatus items={[...mutes, ...photoRemovals]} />
			</ScrollContent>
		)
	}

	return (
		<DetailScreen title="Student">
			<QueryContent query={query} skeleton="cards">
				{renderProfile}
			</QueryContent>
		</DetailScreen>
	)
}
