import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { formatCount } from "../../helpers/text"
import { usePrefetchMedia } from "../../hooks/usePrefetchMedia"
import { useReviewQueue } from "../../hooks/useReviewQueue"
import { useTeachingClasses } from "../../hooks/useTeachingClasses"
import { needsAttention, useQueueItems, type QueueItemOf } from "../../hooks/useUploadQueue"
import type { Media, Schemas } from "../../types/records"
import { Toolbar } from "../layout/TabScreen"
import { Chip, ChipRow } from "../ui/Chip"
import type { EmptyStateProps } from "../ui/EmptyState"
import { List } from "../ui/List"
import { QueryContent } from "../ui/QueryContent"
import { UploadCard } from "../uploads/UploadCard"
import { QueuedReviewRow, ReviewQueueRow } from "./ReviewQueueRow"

type QueueRow = Schemas["SubmissionDetail"] | QueueItemOf<"reviewSubmission">

function formatScope(label: string, pendingCount: number): string {
	return pendingCount > 0 ? `${label} (${pendingCount})` : label
}

/** Caches a proof's thumbnail, so that a row that was never scrolled to can be reviewed offline. */
function ProofPrefetch({ media }: { media: Media | null }) {
	usePrefetchMedia(media)
	return null
}

export function ReviewQueueSection({ classId }: { classId: string }) {
	const navigation = useNavigation()
	const [showsAllClasses, setShowsAllClasses] = useState(false)
	const hasOtherClasses = useTeachingClasses().some(({ id }) => id !== classId)
	const classQueue = useReviewQueue(classId)
	const fullQueue = useReviewQueue()
	const hasWorkElsewhere =
		hasOtherClasses &&
		(fullQueue.hasMore || !!fullQueue.data?.some((submission) => submission.classId !== classId))
	const reviews = useQueueItems("reviewSubmission").filter(({ status }) => status !== "applied")
	const queue = showsAllClasses ? fullQueue : classQueue
	const empty: EmptyStateProps = hasWorkElsewhere
		? {
				icon: "checkmark-done",
				accent: "green",
				title: "This class is all done",
				message: `Your other classes have ${formatCount(fullQueue.pendingCount, "submission")} to review.`,
				action: { label: "Show all classes", onPress: () => setShowsAllClasses(true) },
			}
		: {
				icon: "checkmark-done",
				accent: "green",
				title: "Nothing to review",
				message: "New work from your students shows here.",
				action: { label: "Check again", icon: "refresh", onPress: queue.refresh },
			}

	function renderRow({ item }: { item: QueueRow }) {
		if ("write" in item) {
			return needsAttention(item) ? <UploadCard item={item} /> : <QueuedReviewRow item={item} />
		}
		const params = { classId: showsAllClasses ? undefined : classId, submissionId: item.id }
		return (
			<ReviewQueueRow
				submission={item}
				showsClass={showsAllClasses}
				onPress={() => navigation.navigate("Review", params)}
			/>
		)
	}

	return (
		<>
			{(hasWorkElsewhere || showsAllClasses) && (
				<Toolbar>
					<ChipRow>
						<Chip
							label={formatScope("This class", classQueue.pendingCount)}
							isSelected={!showsAllClasses}
							onPress={() => setShowsAllClasses(false)}
						/>
						<Chip
							label={formatScope("All classes", fullQueue.pendingCount)}
							isSelected={showsAllClasses}
							onPress={() => setShowsAllClasses(true)}
						/>
					</ChipRow>
				</Toolbar>
			)}
			{queue.data?.map(({ id, media }) => (
				<ProofPrefetch key={id} media={media} />
			))}
			<QueryContent query={queue} skeleton="rows">
				{(submissions) => (
					<List<QueueRow>
						key={String(showsAllClasses)}
						query={queue}
						data={[
							...reviews.filter(needsAttention),
							...submissions,
							...reviews.filter((item) => !needsAttention(item)),
						]}
						keyExtractor={({ id }) => id}
						getItemType={(item) => ("write" in item ? "review" : "submission")}
						renderItem={renderRow}
						empty={empty}
					/>
				)}
			</QueryContent>
		</>
	)
}
