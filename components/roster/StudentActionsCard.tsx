import { useState } from "react"
import { getFirstName } from "../../helpers/text"
import type { ActiveClass } from "../../hooks/useActiveClass"
import { useConfirm, useToast } from "../../hooks/useOverlays"
import { useEnqueue, usePendingWrite } from "../../hooks/useUploadQueue"
import type { Profile } from "../../types/records"
import { ResetCodeSheet } from "../safety/ResetCodeSheet"
import { Card } from "../ui/Card"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"
import { SectionHeader } from "../ui/SectionHeader"
import { SwitchRow } from "../ui/SwitchRow"

interface StudentActionsCardProps {
	student: Profile
	/** The student's entry for a class that the user teaches. */
	membership: ActiveClass
}

export function StudentActionsCard({ student, membership }: StudentActionsCardProps) {
	const { id: userId, name, photoKey } = student
	const classId = membership.id
	const firstName = getFirstName(name)
	const enqueue = useEnqueue()
	const confirm = useConfirm()
	const showToast = useToast()
	const [isResetOpen, setIsResetOpen] = useState(false)
	const queuedMute = usePendingWrite(
		"muteStudent",
		(write) => write.classId === classId && write.userId === userId,
	)

	async function removePhoto(): Promise<void> {
		const isConfirmed = await confirm({
			title: `Remove ${firstName}’s photo?`,
			message: `It will be deleted. ${firstName} can add a new one.`,
			confirmLabel: "Remove",
			isDestructive: true,
		})
		if (isConfirmed && (await enqueue({ type: "removeProfilePhoto", userId }))) {
			showToast({ message: `Removing ${firstName}’s photo` })
		}
	}

	return (
		<Card>
			<SectionHeader title="Teacher tools" />
			<SwitchRow
				title={`Mute in ${membership.name}`}
				subtitle="No posts or comments. Missions still work."
				leading={<IconTile icon="volume-mute" accent="amber" />}
				value={queuedMute?.isMuted ?? membership.isMuted}
				onChange={(isMuted) => enqueue({ type: "muteStudent", classId, userId, isMuted })}
			/>
			<ListRow
				title="Reset code"
				subtitle="For a forgotten password"
				leading={<IconTile icon="key" accent="sky" />}
				onPress={() => setIsResetOpen(true)}
			/>
			{!!photoKey && (
				<ListRow
					title="Remove photo"
					titleColor="error"
					leading={<IconTile icon="trash" accent="red" />}
					trailing={null}
					onPress={removePhoto}
				/>
			)}
			<ResetCodeSheet
				userId={userId}
				userName={name}
				isOpen={isResetOpen}
				onClose={() => setIsResetOpen(false)}
			/>
		</Card>
	)
}
