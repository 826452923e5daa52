import { useState } from "react"
import { AdminListScreen } from "../../../components/admin/AdminListScreen"
import { AdminRow } from "../../../components/admin/AdminRow"
import { MissionGroupHeader } from "../../../components/admin/journey/MissionGroupHeader"
import { FilterChips } from "../../../components/ui/FilterChips"
import { PointsBadge } from "../../../components/ui/PointsBadge"
import { COUNT_LIMITS, formatLimitedCount } from "../../../helpers/counts"
import { matchesSearch } from "../../../helpers/text"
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
	const query = useApiQuery("/missions", {})
	const values = useApiQuery("/values", {}).data?.items ?? []
	const missions = query.data?.items.filter(
		(mission) => (!valueId || mission.valueId === valueId) && matchesSearch(mission.title, search),
	)
	const isReorderable = (id: string) =>
		values.some((value) => value.id === id && value.missionCount > 1)

	return (
		<AdminListScreen
			title="Missions"
			search={{ label: "Search missions", value: search, onChange: setSearch }}
			filters={<FilterChips options={values} selectedId={valueId} onSelect={setValueId} />}
			filterId={valueId}
			query={query}
			items={missions}
			renderItem={({ id, title, value, points, releaseCount }, index) => (
				<>
					{value.id !== missions?.[index - 1]?.valueId && (
						<MissionGroupHeader value={value} isReorderable={isReorderable(value.id)} />
					)}
					<AdminRow
						title={title}
						subtitle={describeReleases(releaseCount)}
						trailing={<PointsBadge points={points} />}
						onPress={() => navigation.navigate("MissionForm", { missionId: id })}
					/>
				</>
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
	)
}
