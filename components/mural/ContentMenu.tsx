import { useRecyclingState } from "@shopify/flash-list"
import { getFirstName } from "../../helpers/text"
import type { ActiveClass } from "../../hooks/useActiveClass"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useConfirm, useToast } from "../../hooks/useOverlays"
import { useProfile } from "../../hooks/useProfile"
import { useEnqueue, usePendingWrite } from "../../hooks/useUploadQueue"
import type { Person } from "../../types/records"
import { ActionSheet, type SheetAction } from "../ui/ActionSheet"
import { MenuButton } from "./MenuButton"
import { ReportSheet } from "./ReportSheet"

interface ContentMenuProps {
	contentType: "post" | "comment"
	content: { id: string; author: Person }
	schoolClass: ActiveClass
	/** They come before Mute and Report. An archived class offers none of them. */
	actions: (SheetAction | false)[]
}

/** The menu of a post or a comment. It renders nothing when the user has no action. */
export function ContentMenu({ contentType, content, schoolClass, actions }: ContentMenuProps) {
	const { id, author } = content
	const isAuthor = useProfile().id === author.id
	const [openSheet, setOpenSheet] = useRecyclingState<"actions" | "report" | null>(null, [id])
	const closeSheet = () => setOpenSheet(null)
	const ownActions = schoolClass.archived ? [] : actions
	if (isAuthor && !ownActions.some(Boolean)) return null

	const reportAction: SheetAction = {
		label: "Report",
		description: `${getFirstName(author.name)} won’t know who told`,
		icon: "flag",
		accent: "red",
		onPress: () => setOpenSheet("report"),
	}
	return (
		<>
			<MenuButton
				label={`Options for ${author.name}’s ${contentType}`}
				onPress={() => setOpenSheet("actions")}
			/>
			{openSheet === "actions" && (
				<MenuSheet
					title={isAuthor ? `Your ${contentType}` : `${getFirstName(author.name)}’s ${contentType}`}
					author={author}
					schoolClass={schoolClass}
					actions={ownActions}
					reportAction={!isAuthor && reportAction}
					onClose={closeSheet}
				/>
			)}
			{openSheet === "report" && (
				<ReportSheet
					target={contentType === "post" ? { postId: id } : { commentId: id }}
					onClose={closeSheet}
				/>
			)}
		</>
	)
}

interface MenuSheetProps extends Pick<ContentMenuProps, "schoolClass" | "actions"> {
	title: string
	author: Person
	reportAction: SheetAction | false
	onClose(): void
}

/** Mounted only while open, because the mute action reads the roster. */
function MenuSheet({ title, author, schoolClass, actions, reportAction, onClose }: MenuSheetProps) {
	const muteAction = useMuteAction(author, schoolClass)
	const allActions = [...actions, muteAction, reportAction]
	return <ActionSheet isOpen title={title} actions={allActions} onClose={onClose} />
}

function useMuteAction(author: Person, schoolClass: ActiveClass): SheetAction | false {
	const { id: classId, isTeaching, archived } = schoolClass
	const enqueue = useEnqueue()
	const confirm = useConfirm()
	const showToast = useToast()
	const canMute = isTeaching && !archived && author.role === "student"
	const roster = useApiQuery("/roster", canMute ? { query: { classId } } : null).data
	const student = roster?.items.find(({ id }) => id === author.id)
	const pendingWrite = usePendingWrite(
		"muteStudent",
		(write) => write.classId === classId && write.userId === author.id,
	)
	const hasLeftClass = !!roster && !student
	if (!canMute || hasLeftClass) return false

	const isMuted = pendingWrite?.isMuted ?? student?.muted ?? false
	const firstName = getFirstName(author.name)

	async function toggleMute(): Promise<void> {
		const isConfirmed =
			isMuted ||
			(await confirm({
				title: `Mute ${firstName}?`,
				message: `${firstName} won’t be able to post or comment in this class. Missions still work.`,
				confirmLabel: "Mute",
			}))
		if (!isConfirmed) return
		if (await enqueue({ type: "muteStudent", classId, userId: author.id, isMuted: !isMuted })) {
			showToast({ message: isMuted ? `${firstName} can post again` : `${firstName} is muted` })
		}
	}

	return {
		label: `${isMuted ? "Unmute" : "Mute"} ${firstName}`,
		icon: isMuted ? "volume-high" : "volume-mute",
		accent: "neutral",
		onPress: toggleMute,
	}
}
