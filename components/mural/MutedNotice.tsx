import { Notice } from "../ui/Notice"

export function MutedNotice() {
	return (
		<Notice
			icon="volume-mute"
			accent="violet"
			message="Your teacher has paused your posts and comments for now. You can still do missions."
		/>
	)
}
