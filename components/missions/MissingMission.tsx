import { StackActions, useNavigation } from "@react-navigation/native"
import type { Query } from "../../hooks/useApiQuery"
import { useUserSelector } from "../../hooks/useSession"
import { useQueueItems } from "../../hooks/useUploadQueue"
import { isRefusal } from "../../services/api/errors"
import { DetailScreen } from "../layout/DetailScreen"
import { MediaView } from "../media/MediaView"
import { Card } from "../ui/Card"
import { EmptyState } from "../ui/EmptyState"
import { QueryContent } from "../ui/QueryContent"
import { ScrollContent } from "../ui/ScrollContent"
import { SectionHeader } from "../ui/SectionHeader"
import { Text } from "../ui/Text"
import { UploadCard } from "../uploads/UploadCard"

interface MissingMissionProps {
	releaseId: string
	query: Query<unknown>
}

/** Loading, an error, or a release that is gone. Unsent work for the release stays readable. */
export function MissingMission({ releaseId, query }: MissingMissionProps) {
	const navigation = useNavigation()
	const items = useQueueItems("createSubmission", (write) => write.releaseId === releaseId)
	const draft = useUserSelector(({ drafts }) => drafts[`submission:${releaseId}`])
	const isGone = query.data === null || isRefusal(query.error)
	return (
		<DetailScreen title="Mission">
			<ScrollContent>
				{isGone ? (
					<EmptyState
						icon="flag"
						accent="neutral"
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
				{isGone && draft && (
					<Card>
						<SectionHeader title="Your draft" />
						{draft.attachment && (
							<MediaView media={draft.attachment} label={`your ${draft.attachment.mediaType}`} />
						)}
						{!!draft.text && <Text selectable>{draft.text}</Text>}
					</Card>
				)}
			</ScrollContent>
		</DetailScreen>
	)
}
