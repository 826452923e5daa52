import { DetailScreen } from "../../components/layout/DetailScreen"
import { List } from "../../components/ui/List"
import { Notice } from "../../components/ui/Notice"
import { ContinueDraftButton } from "../../components/uploads/ContinueDraftButton"
import { DraftCard } from "../../components/uploads/DraftCard"
import { UploadCard } from "../../components/uploads/UploadCard"
import { useSession } from "../../hooks/useSession"
import { useStoredDrafts } from "../../hooks/useStoredDrafts"
import { useUnsentItems } from "../../hooks/useUploadQueue"

export function UploadsScreen() {
	const { queue } = useSession()
	const items = useUnsentItems()
	const drafts = useStoredDrafts()
	return (
		<DetailScreen title="Uploads">
			<List
				query={{ refresh: async () => queue.start() }}
				data={[...items, ...drafts]}
				keyExtractor={(row) => ("draft" in row ? row.draftKey : row.id)}
				renderItem={({ item: row }) =>
					"draft" in row ? (
						<DraftCard {...row} action={<ContinueDraftButton draftKey={row.draftKey} />} />
					) : (
						<UploadCard item={row} />
					)
				}
				header={
					items.some(({ status }) => status === "waiting") ? (
						<Notice message="These go out in order while Kindpatch is open and online." />
					) : undefined
				}
				empty={{
					icon: "cloud-done",
					accent: "green",
					title: "Everything is sent",
					message: "Anything you send without a connection waits here.",
				}}
			/>
		</DetailScreen>
	)
}
