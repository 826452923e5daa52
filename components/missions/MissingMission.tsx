import { StackActions, useNavigation } from "@react-navigation/native"
import type { Query } from "../../hooks/useApiQuery"
import { useUserSelector } from "../../hooks/useSession"
import { useQueueItems } from "../../hooks/useUploadQueue"
import { isRefusal } from "../../services/api/errors"
import { DetailScreen } from "../layout/DetailScreen"
import { EmptyState } from "../ui/EmptyState"
import { QueryContent } from "../ui/QueryContent"
import { ScrollContent } from "../ui/ScrollContent"
import { DraftCard } from "../uploads/DraftCard"
import { UploadCard } from "../uploads/UploadCard"

interface MissingMissionProps {
	releaseId: string
	query: Query<unknown>
}

/** Loading, an error, or a release that is gone. Unsent work for the release stays readable. */
export function MissingMission({ releaseId, query }: MissingMissionProps) {
	const navigation = useNavigation()
	const items = useQueueItems("createSubmission", (write) => write.releaseId === releaseId)
	const draftKey = `submission:${releaseId}` as const
	const draft = useUserSelector(({ drafts }) => drafts[draftKey])
	const isGone = query.data === null || isRefusal(query.error)
	return (
		<DetailScreen title="Mission">
			<ScrollContent>
				{isGone ? (
					<EmptyState
						icon="flag"
						accent="neutral"
						isFailure
						title="This mission is no longer available"
						action={{
							label: "See my missions",
							onPress: () =>
								navigation.dispatch(StackActions.popTo("Tabs", { screen: "Missions" })),
						}}
					/>
				) : (
					<QueryContent query={query} skeleton="media">
						{() => null}
					</QueryContent>
				)}
				{items.map((item) => (
					<UploadCard key={item.id} item={item} />
				))}
				{isGone && draft && <DraftCard draftKey={draftKey} draft={draft} />}
			</ScrollContent>
		</DetailScreen>
	)
}
