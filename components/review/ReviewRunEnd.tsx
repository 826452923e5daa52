import { formatCount } from "../../helpers/text"
import type { ReviewQueue } from "../../hooks/useReviewQueue"
import { EmptyState } from "../ui/EmptyState"
import { ScrollContent } from "../ui/ScrollContent"
import { Skeleton } from "../ui/Skeleton"

interface ReviewRunEndProps {
	queue: ReviewQueue
	reviewedCount: number
	/** The submissions of other missions. */
	remainingCount: number
}

/** Follows the last loaded submission. The queue can still have a page that failed to load. */
export function ReviewRunEnd({ queue, reviewedCount, remainingCount }: ReviewRunEndProps) {
	if (queue.isLoadingMore) return <Skeleton shape="media" />
	const summary = `You reviewed ${formatCount(reviewedCount, "submission")}.`
	const hasOtherWork = remainingCount > 0
	return (
		<ScrollContent>
			{queue.hasMore ? (
				<EmptyState
					icon="cloud-offline"
					accent="neutral"
					isFailure
					title="The rest is not on this phone yet"
					message="Connect to the internet to keep reviewing."
					action={{ label: "Retry", icon: "refresh", onPress: queue.loadMore }}
				/>
			) : (
				<EmptyState
					icon="checkmark-done"
					accent="green"
					title={hasOtherWork ? "This mission is all done!" : "All done!"}
					message={
						hasOtherWork ? `${summary} Other missions have ${remainingCount} more.` : summary
					}
				/>
			)}
		</ScrollContent>
	)
}
