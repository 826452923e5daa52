import { useState } from "react"
import { formatCount } from "../../helpers/text"
import { useAppRuntime } from "../../hooks/useAppRuntime"
import { useConfirm } from "../../hooks/useOverlays"
import { useProfile } from "../../hooks/useProfile"
import { useUnsentCount } from "../../hooks/useStoredDrafts"
import { ActionSheet } from "../ui/ActionSheet"
import { Button } from "../ui/Button"

/** With unsent work, the user chooses between keeping it for their return and discarding it. */
export function SignOutButton() {
	const { signOut } = useAppRuntime()
	const { email } = useProfile()
	const confirm = useConfirm()
	const unsentCount = useUnsentCount()
	const [isSheetOpen, setIsSheetOpen] = useState(false)

	async function handlePress(): Promise<void> {
		if (unsentCount > 0) return setIsSheetOpen(true)
		const isConfirmed = await confirm({
			title: "Sign out?",
			message: `Next time, sign in with ${email} and your password.`,
			confirmLabel: "Yes, sign out",
		})
		if (isConfirmed) await signOut({ shouldDiscardWork: false })
	}

	return (
		<>
			<Button label="Sign out" icon="log-out-outline" variant="surface" onPress={handlePress} />
			<ActionSheet
				title={`You have ${formatCount(unsentCount, "thing")} not sent yet`}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
				actions={[
					{
						label: "Keep and sign out",
						description: "Your work waits on this phone until you sign in again.",
						icon: "bookmark",
						onPress: () => signOut({ shouldDiscardWork: false }),
					},
					{
						label: "Discard and sign out",
						description: "Your unsent work is deleted.",
						icon: "trash",
						accent: "red",
						onPress: () => signOut({ shouldDiscardWork: true }),
					},
				]}
			/>
		</>
	)
}
