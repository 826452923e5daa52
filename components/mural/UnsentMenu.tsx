import { useRecyclingState } from "@shopify/flash-list"
import { getAttachment } from "../../helpers/writes"
import { useQueueItemActions } from "../../hooks/useQueueItemActions"
import type { QueueItem } from "../../store/uploadQueue/slice"
import { ActionSheet } from "../ui/ActionSheet"
import { MenuButton } from "./MenuButton"

interface UnsentMenuProps {
	item: QueueItem
	contentType: "post" | "comment"
}

/** The menu of a post or a comment that is waiting to upload. */
export function UnsentMenu({ item, contentType }: UnsentMenuProps) {
	const [isOpen, setIsOpen] = useRecyclingState(false, [item.id])
	const { edit, setAside, discard } = useQueueItemActions(item)
	return (
		<>
			<MenuButton
				label={`Options for your unsent ${contentType}`}
				onPress={() => setIsOpen(true)}
			/>
			<ActionSheet
				title={`Your ${contentType} is waiting to upload`}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				actions={[
					!!edit && { label: "Edit", icon: "create", onPress: edit },
					!!getAttachment(item.write) && {
						label: "Set aside",
						description: "Stop the upload and send it later",
						icon: "pause",
						accent: "amber",
						onPress: setAside,
					},
					{ label: "Discard", icon: "trash", accent: "red", onPress: discard },
				]}
			/>
		</>
	)
}
