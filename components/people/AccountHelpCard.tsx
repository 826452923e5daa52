import { useState } from "react"
import { ActivityIndicator } from "react-native"
import { useServices } from "../../hooks/useAppRuntime"
import { useConfirm } from "../../hooks/useOverlays"
import { usePeopleAction } from "../../hooks/usePeopleAction"
import { useServerAction } from "../../hooks/useServerAction"
import { useSession } from "../../hooks/useSession"
import { useTheme } from "../../hooks/useTheme"
import { buildUrl } from "../../services/api/client"
import type { Profile } from "../../types/records"
import { ResetCodeSheet } from "../safety/ResetCodeSheet"
import { Card } from "../ui/Card"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"

/** A coordinator's actions that leave the account in place. */
export function AccountHelpCard({ user }: { user: Profile }) {
	const { api } = useSession()
	const { documents } = useServices()
	const { colors } = useTheme()
	const confirm = useConfirm()
	const { runPeopleAction } = usePeopleAction()
	const { isRunning: isExporting, runAction } = useServerAction()
	const [isResetSheetOpen, setIsResetSheetOpen] = useState(false)
	const path = { user_id: user.id }

	async function exportData(): Promise<void> {
		const isConfirmed = await confirm({
			title: `Export the data of ${user.name}?`,
			message: "Give the file only to them or their guardian. The audit log records this.",
			confirmLabel: "Export",
		})
		if (!isConfirmed) return
		const source = api.getSource(buildUrl("/users/{user_id}/export", { path }))
		await runAction(() =>
			documents.shareDownload(source, `Kindpatch ${user.name}.zip`, "application/zip"),
		)
	}

	function removePhoto(): Promise<void> {
		return runPeopleAction({
			confirmation: {
				title: `Remove the photo of ${user.name}?`,
				message: "Their initials show instead.",
				confirmLabel: "Remove",
				isDestructive: true,
			},
			sendRequest: () => api.request("delete", "/users/{user_id}/photo", { path }),
			successMessage: "The photo was removed",
		})
	}

	return (
		<Card>
			{!user.deactivatedAt && (
				<ListRow
					title="Issue a reset code"
					subtitle="For a forgotten password"
					leading={<IconTile icon="key" accent="sky" />}
					onPress={() => setIsResetSheetOpen(true)}
				/>
			)}
			<ListRow
				title="Export their data"
				subtitle={user.role === "student" ? "A ZIP file for a guardian" : "A ZIP file"}
				leading={<IconTile icon="download" accent="green" />}
				trailing={
					isExporting ? (
						<ActivityIndicator color={colors.primary} aria-label="Exporting" />
					) : undefined
				}
				disabled={isExporting}
				onPress={exportData}
			/>
			{!!user.photoKey && (
				<ListRow
					title="Remove photo"
					leading={<IconTile icon="image" accent="violet" />}
					onPress={removePhoto}
				/>
			)}
			<ResetCodeSheet
				userId={user.id}
				userName={user.name}
				isOpen={isResetSheetOpen}
				onClose={() => setIsResetSheetOpen(false)}
			/>
		</Card>
	)
}
