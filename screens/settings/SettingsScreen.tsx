import { ActivityIndicator } from "react-native"
import { DetailScreen } from "../../components/layout/DetailScreen"
import { ClassRulesAndPrivacy } from "../../components/safety/ClassRulesAndPrivacy"
import { Card } from "../../components/ui/Card"
import { IconTile } from "../../components/ui/IconTile"
import { ListRow } from "../../components/ui/ListRow"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { formatDate } from "../../helpers/dates"
import { useServices } from "../../hooks/useAppRuntime"
import { useConfirm } from "../../hooks/useOverlays"
import { useProfile } from "../../hooks/useProfile"
import { useServerAction } from "../../hooks/useServerAction"
import { useSession } from "../../hooks/useSession"
import { useUnsentCount } from "../../hooks/useStoredDrafts"
import { useTheme } from "../../hooks/useTheme"
import type { ScreenProps } from "../../types/navigation"

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
	const unsentCount = useUnsentCount()
	return (
		<DetailScreen title="Settings">
			<ScrollContent>
				<Card>
					<SectionHeader title="Account" />
					<ListRow
						title="Change password"
						leading={<IconTile icon="key" accent="violet" />}
						onPress={() => navigation.navigate("ChangePassword")}
					/>
					<ListRow
						title="Uploads"
						subtitle={unsentCount ? `${unsentCount} not sent yet` : "Everything is sent"}
						leading={<IconTile icon="cloud-upload" accent="sky" />}
						onPress={() => navigation.navigate("Uploads")}
					/>
					<ExportRow />
					<ErasureRow />
				</Card>
				<ClassRulesAndPrivacy />
			</ScrollContent>
		</DetailScreen>
	)
}

function ExportRow() {
	const { api } = useSession()
	const { documents } = useServices()
	const { colors } = useTheme()
	const { isRunning, runAction } = useServerAction()
	const shareExport = () =>
		documents.shareDownload(api.getSource("/me/export"), "kindpatch-data.zip", "application/zip")
	return (
		<ListRow
			title="Get a copy of my data"
			subtitle="A ZIP file with your posts, missions, photos and videos"
			leading={<IconTile icon="download" accent="mint" />}
			trailing={
				isRunning ? <ActivityIndicator color={colors.primary} aria-label="Preparing" /> : undefined
			}
			disabled={isRunning}
			onPress={() => runAction(shareExport)}
		/>
	)
}

function ErasureRow() {
	const { api, invalidate } = useSession()
	const { erasureRequestedAt } = useProfile()
	const confirm = useConfirm()
	const { isRunning, runAction } = useServerAction()

	async function requestErasure(): Promise<void> {
		const isConfirmed = await confirm({
			title: "Ask to erase your account?",
			message:
				"Your school will be asked to delete your account, posts, missions, photos and videos. Once they do, nothing can be brought back.",
			confirmLabel: "Ask my school",
			isDestructive: true,
		})
		if (!isConfirmed) return
		await api.request("post", "/me/erasure-request")
		await invalidate("/me")
	}

	async function cancelErasure(): Promise<void> {
		await api.request("delete", "/me/erasure-request")
		await invalidate("/me")
	}

	return erasureRequestedAt ? (
		<ListRow
			title="Keep my account"
			subtitle={`On ${formatDate(erasureRequestedAt)} you asked to have it erased. Tap to take that back.`}
			leading={<IconTile icon="arrow-undo" accent="amber" />}
			disabled={isRunning}
			onPress={() => runAction(cancelErasure)}
		/>
	) : (
		<ListRow
			title="Erase my account"
			titleColor="error"
			leading={<IconTile icon="trash" accent="red" />}
			disabled={isRunning}
			onPress={() => runAction(requestErasure)}
		/>
	)
}
