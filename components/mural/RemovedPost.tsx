import { StackActions, useNavigation } from "@react-navigation/native"
import { useUserSelector } from "../../hooks/useSession"
import { useQueueItems } from "../../hooks/useUploadQueue"
import { DetailScreen } from "../layout/DetailScreen"
import { EmptyState } from "../ui/EmptyState"
import { ScrollContent } from "../ui/ScrollContent"
import { DraftCard } from "../uploads/DraftCard"
import { UploadCard } from "../uploads/UploadCard"

/** The screen of a post that the server refuses. The user's unsent comments on it stay readable. */
export function RemovedPost({ postId }: { postId: string }) {
	const navigation = useNavigation()
	const unsentComments = useQueueItems("createComment", (write) => write.postId === postId)
	const draftKey = `comment:${postId}` as const
	const draft = useUserSelector(({ drafts }) => drafts[draftKey])
	return (
		<DetailScreen title="Post">
			<ScrollContent>
				<EmptyState
					icon="chatbubbles"
					accent="neutral"
					isFailure
					title="This post is no longer available"
					action={{
						label: "See the mural",
						onPress: () => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Mural" })),
					}}
				/>
				{unsentComments.map((item) => (
					<UploadCard key={item.id} item={item} />
				))}
				{draft && <DraftCard draftKey={draftKey} draft={draft} />}
			</ScrollContent>
		</DetailScreen>
	)
}
