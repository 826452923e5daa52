import { useToast } from "../../hooks/useOverlays"
import { useProfile } from "../../hooks/useProfile"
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
	// The report can still be queued, or have no recipient, so neither message promises a response.
	const message =
		useProfile().role === "student"
			? "Thank you. Please also tell a grown-up you trust."
			: "Thank you for reporting it."

	async function reportContent(reason: Reason): Promise<void> {
		const queueItem = await enqueue({ type: "reportContent", report: { ...target, reason } })
		if (queueItem) showToast({ message })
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
