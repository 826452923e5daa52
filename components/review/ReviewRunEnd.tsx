import { formatCount } from "../../helpers/text"
import type { ReviewQueue } from "../../hooks/useReviewQueue"
import { EmptyState } from "../ui/EmptyState"
import { ScrollContent } from "../ui/ScrollContent"
import { Skeleton } from "../ui/Skeleton"

interface ReviewRunEndProps {
	queue: ReviewQueue
	reviewedCount: number
	/** The submissions that are still in the queue, of any mission. */
	remainingCount: number
	/** A submission for this run arrived after its end. */
	hasNewWork: boolean
}

function describeEnd({
	reviewedCount,
	remainingCount,
	hasNewWork,
}: Omit<ReviewRunEndProps, "queue">) {
	const summary = `You reviewed ${formatCount(reviewedCount, "submission")}.`
	if (hasNewWork) return { title: "New work just arrived", message: summary }
	if (remainingCount === 0) return { title: "All done!", message: summary }
	return {
		title: "This mission is all done!",
		message: `${summary} Other missions have ${remainingCount} more.`,
	}
}

/** Follows the last loaded submission. The queue can still have a page that failed to load. */
export function ReviewRunEnd({ queue, ...progress }: ReviewRunEndProps) {
	if (queue.isLoadingMore) return <Skeleton shape="media" />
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
				<EmptyState icon="checkmark-done" accent="green" {...describeEnd(progress)} />
			)}
		</ScrollContent>
	)
}
