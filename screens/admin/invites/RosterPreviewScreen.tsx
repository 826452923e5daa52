import { useMemo, useState } from "react"
import { GroupedList } from "../../../components/admin/GroupedList"
import { ImportRow } from "../../../components/invites/ImportRow"
import { ImportSummary } from "../../../components/invites/ImportSummary"
import {
	countChanges,
	OUTCOME_BADGES,
	OUTCOME_ORDER,
	type ImportOutcome,
} from "../../../components/invites/importOutcomes"
import { DetailScreen } from "../../../components/layout/DetailScreen"
import { Toolbar } from "../../../components/layout/TabScreen"
import { Button } from "../../../components/ui/Button"
import { Chip, ChipRow } from "../../../components/ui/Chip"
import { formatCount, formatNumber } from "../../../helpers/text"
import { useServices } from "../../../hooks/useAppRuntime"
import { useToast } from "../../../hooks/useOverlays"
import { useServerAction } from "../../../hooks/useServerAction"
import { useSession } from "../../../hooks/useSession"
import { sendRoster } from "../../../services/api/rosterImport"
import type { ScreenProps } from "../../../types/navigation"

export function RosterPreviewScreen({ navigation, route }: ScreenProps<"RosterPreview">) {
	const { upload, preview } = route.params
	const { api, invalidate } = useSession()
	const { files } = useServices()
	const showToast = useToast()
	const { isRunning, runAction } = useServerAction()
	const [outcomeFilter, setOutcomeFilter] = useState<ImportOutcome>()
	const changeCount = countChanges(preview)
	const rows = useMemo(
		() =>
			(outcomeFilter ? [outcomeFilter] : OUTCOME_ORDER).flatMap((outcome) =>
				preview.rows.filter((row) => row.outcome === outcome),
			),
		[preview, outcomeFilter],
	)

	async function refreshPreview(): Promise<void> {
		navigation.setParams({ preview: await sendRoster(api, files, upload, { dryRun: true }) })
	}

	async function confirmImport(): Promise<void> {
		const { classes, counts } = await sendRoster(api, files, upload, { dryRun: false })
		void invalidate("/")
		if (!navigation.isFocused()) return showToast({ message: "Your list was imported" })
		// Back from the result skips both steps of the import.
		navigation.pop(2)
		navigation.navigate("RosterResult", { classes, counts })
	}

	return (
		<DetailScreen
			title="Check the list"
			footer={
				changeCount > 0 ? (
					<Button
						label={`Import ${formatCount(changeCount, "person", "people")}`}
						isLoading={isRunning}
						onPress={() => runAction(confirmImport)}
					/>
				) : (
					<Button label="Change the list" onPress={navigation.goBack} />
				)
			}
		>
			<Toolbar>
				<ChipRow>
					<Chip
						label="All"
						isSelected={!outcomeFilter}
						onPress={() => setOutcomeFilter(undefined)}
					/>
					{OUTCOME_ORDER.filter((outcome) => preview.counts[outcome] > 0).map((outcome) => (
						<Chip
							key={outcome}
							label={`${OUTCOME_BADGES[outcome].label} (${formatNumber(preview.counts[outcome])})`}
							icon={OUTCOME_BADGES[outcome].icon}
							isSelected={outcome === outcomeFilter}
							onPress={() => setOutcomeFilter(outcome)}
						/>
					))}
				</ChipRow>
			</Toolbar>
			<GroupedList
				key={outcomeFilter}
				query={{ refresh: () => runAction(refreshPreview) }}
				data={rows}
				// No row is a control, so a keyboard needs the list itself to take focus.
				tabIndex={0}
				header={outcomeFilter ? undefined : <ImportSummary preview={preview} />}
				empty={{ icon: "document-text", title: "No rows here" }}
				renderItem={({ item }) => <ImportRow row={item} />}
			/>
		</DetailScreen>
	)
}
