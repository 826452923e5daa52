import { useToast } from "../../hooks/useOverlays"
import { useEnqueue } from "../../hooks/useUploadQueue"
import type { Schemas } from "../../types/records"
import { ActionSheet, type SheetAction } from "../ui/ActionSheet"

type Reason = Schemas["ReportCreate"]["reason"]

const REASONS: ({ reason: Reason } & Omit<SheetAction, "onPress">)[] = [
	{
		reason: "unkind",
		label: "It is unkind",
		description: "Teasing, bullying or hurtful words",
		icon: "sad",
		accent: "rose",
	},
	{
		reason: "private_information",
		label: "It shares something private",
		description: "An address, a phone number or a secret",
		icon: "lock-closed",
		accent: "violet",
	},
	{
		reason: "unsafe",
		label: "It is not safe",
		description: "Someone could get hurt",
		icon: "warning",
		accent: "amber",
	},
	{ reason: "other", label: "Something else", icon: "help-circle" },
]

interface ReportSheetProps {
	target: { postId: string } | { commentId: string }
	onClose(): void
}

export function ReportSheet({ target, onClose }: ReportSheetProps) {
	const enqueue = useEnqueue()
	const showToast = useToast()

	async function reportContent(reason: Reason): Promise<void> {
		const queueItem = await enqueue({ type: "reportContent", report: { ...target, reason } })
		// The report can still be queued, or have no recipient, so this promises no response.
		if (queueItem) showToast({ message: "Thank you. Please also tell a grown-up you trust." })
	}

	return (
		<ActionSheet
			isOpen
			title="What is wrong with it?"
			onClose={onClose}
			actions={REASONS.map(({ reason, ...action }) => ({
				...action,
				onPress: () => reportContent(reason),
			}))}
		/>
	)
}
