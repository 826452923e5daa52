import { DetailScreen } from "../../components/layout/DetailScreen"
import { List } from "../../components/ui/List"
import { Text } from "../../components/ui/Text"
import { UploadCard } from "../../components/uploads/UploadCard"
import { useSession } from "../../hooks/useSession"
import { useUnsentItems } from "../../hooks/useUploadQueue"

export function UploadsScreen() {
	const { queue } = useSession()
	const items = useUnsentItems()
	return (
		<DetailScreen title="Uploads">
			<List
				query={{ refresh: async () => queue.start() }}
				data={items}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => <UploadCard item={item} />}
				header={
					items.length > 0 ? (
						<Text variant="small" color="textMuted">
							These are saved on this phone. They go out in order while Kindpatch is open and
							online.
						</Text>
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
