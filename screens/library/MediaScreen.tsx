import { TabScreen } from "../../components/layout/TabScreen"
import { MediaLibrary } from "../../components/library/MediaLibrary"

export function MediaScreen() {
	return (
		<TabScreen title="Media">
			<MediaLibrary />
		</TabScreen>
	)
}
