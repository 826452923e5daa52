import { useState } from "react"
import { AdminListScreen } from "../../../components/admin/AdminListScreen"
import { AdminRow } from "../../../components/admin/AdminRow"
import { ActionSheet } from "../../../components/ui/ActionSheet"
import { Button } from "../../../components/ui/Button"
import { FilterChips } from "../../../components/ui/FilterChips"
import { IconTile } from "../../../components/ui/IconTile"
import { PointsBadge } from "../../../components/ui/PointsBadge"
import { COUNT_LIMITS, formatLimitedCount } from "../../../helpers/counts"
import { formatCount, matchesSearch } from "../../../helpers/text"
import { useApiQuery } from "../../../hooks/useApiQuery"
import type { ScreenProps } from "../../../types/navigation"

function describeReleases(releaseCount: number): string {
	return releaseCount === 0
		? "Not sent"
		: `Sent to ${formatLimitedCount(releaseCount, COUNT_LIMITS.releases, "class", "classes")}`
}

export function MissionListScreen({ navigation }: ScreenProps<"MissionList">) {
	const [search, setSearch] = useState("")
	const [valueId, setValueId] = useState<string>()
	const [isReorderSheetOpen, setIsReorderSheetOpen] = useState(false)
	const query = useApiQuery("/missions", {})
	const values = useApiQuery("/values", {}).data?.items ?? []
	const reorderableValues = values.filter(({ missionCount }) => missionCount > 1)
	const missions = query.data?.items.filter(
		(mission) => (!valueId || mission.valueId === valueId) && matchesSearch(mission.title, search),
	)

	return (
		<>
			<AdminListScreen
				title="Missions"
				headerRight={
					reorderableValues.length > 0 && (
						<Button
							label="Reorder"
							icon="swap-vertical"
							variant="tonal"
							isCompact
							onPress={() => setIsReorderSheetOpen(true)}
						/>
					)
				}
				search={{ label: "Search missions", value: search, onChange: setSearch }}
				filters={<FilterChips options={values} selectedId={valueId} onSelect={setValueId} />}
				filterId={valueId}
				query={query}
				items={missions}
				renderItem={({ id, title, value, points, releaseCount }) => (
					<AdminRow
						title={title}
						subtitle={`${value.name} · ${describeReleases(releaseCount)}`}
						leading={<IconTile icon={value.icon} accent={value.accentColor} />}
						badge={<PointsBadge points={points} />}
						onPress={() => navigation.navigate("MissionForm", { missionId: id })}
					/>
				)}
				empty={{
					icon: "flag",
					accent: "amber",
					title: "No missions yet",
					message: "A mission is a small task that puts a value into practice.",
				}}
				createAction={{
					label: "New mission",
					onPress: () => navigation.navigate("MissionForm", { valueId }),
				}}
			/>
			<ActionSheet
				title="Reorder which missions?"
				isOpen={isReorderSheetOpen}
				onClose={() => setIsReorderSheetOpen(false)}
				actions={reorderableValues.map(({ id, name, icon, accentColor, missionCount }) => ({
					label: name,
					description: formatCount(missionCount, "mission"),
					icon,
					accent: accentColor,
					onPress: () => navigation.navigate("MissionOrder", { valueId: id }),
				}))}
			/>
		</>
	)
}
