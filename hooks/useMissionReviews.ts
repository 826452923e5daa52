import { useNavigation } from "@react-navigation/native"
import type { ClassMission } from "./useClassMissions"
import { useReviewQueue } from "./useReviewQueue"
import { useIsTeaching } from "./useTeachingClasses"

interface MissionReviews {
	/** Leaves out the submissions whose review is in the upload queue. Zero in a read-only class. */
	countPending(mission: ClassMission): number
	/** Opens the mission's oldest submission, or the review queue if none of them is loaded. */
	startReview(mission: ClassMission): void
}

/** The part of a class's review queue that belongs to each mission. */
export function useMissionReviews(classId: string): MissionReviews {
	const navigation = useNavigation()
	const queue = useReviewQueue(classId)
	const isTeaching = useIsTeaching(classId)

	return {
		countPending({ release, pendingCount }) {
			if (!isTeaching) return 0
			const reviewed = queue.reviewedSubmissions.filter((each) => each.releaseId === release?.id)
			return pendingCount - reviewed.length
		},
		startReview({ release }) {
			const releaseId = release?.id
			const oldest = queue.data?.find((submission) => submission.releaseId === releaseId)
			if (oldest) {
				navigation.navigate("Review", { classId, releaseId, submissionId: oldest.id })
			} else {
				const reviewTab = { screen: "Teaching", params: { section: "review" } } as const
				navigation.navigate("Tabs", reviewTab, { pop: true })
			}
		},
	}
}
