import { useState } from "react"
import { AdminListScreen } from "../../../components/admin/AdminListScreen"
import { AdminRow } from "../../../components/admin/AdminRow"
import { Badge } from "../../../components/ui/Badge"
import { FilterChips } from "../../../components/ui/FilterChips"
import { Patch } from "../../../components/ui/Patch"
import { COUNT_LIMITS, formatLimitedCount } from "../../../helpers/counts"
import { formatCount, matchesSearch } from "../../../helpers/text"
import { useApiQuery } from "../../../hooks/useApiQuery"
import type { ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

function AwardBadge({ patch }: { patch: Schemas["PatchRecord"] }) {
	if (patch.ruleMissionsApproved > patch.valueMissionCount) {
		return <Badge label="Needs missions" accent="amber" />
	}
	return (
		<Badge
			label={formatLimitedCount(patch.awardCount ?? 0, COUNT_LIMITS.awards, "earned", "earned")}
		/>
	)
}

export function PatchListScreen({ navigation }: ScreenProps<"PatchList">) {
	const [search, setSearch] = useState("")
	const [valueId, setValueId] = useState<string>()
	const query = useApiQuery("/patches", {})
	const values = useApiQuery("/values", {}).data?.items ?? []
	return (
		<AdminListScreen
			title="Patches"
			search={{ label: "Search patches", value: search, onChange: setSearch }}
			filters={<FilterChips options={values} selectedId={valueId} onSelect={setValueId} />}
			filterId={valueId}
			query={query}
			items={query.data?.items.filter(
				(patch) => (!valueId || patch.valueId === valueId) && matchesSearch(patch.name, search),
			)}
			renderItem={(patch) => (
				<AdminRow
					title={patch.name}
					subtitle={`${patch.value.name} · ${formatCount(patch.ruleMissionsApproved, "mission")}`}
					leading={
						<Patch
							icon={patch.icon}
							accent={patch.value.accentColor}
							imageKey={patch.imageKey}
							size={52}
						/>
					}
					badge={<AwardBadge patch={patch} />}
					onPress={() => navigation.navigate("PatchForm", { patchId: patch.id })}
				/>
			)}
			empty={{
				icon: "ribbon",
				accent: "mint",
				title: "No patches yet",
				message: "Students earn a patch by finishing missions of one value.",
			}}
			createAction={{
				label: "New patch",
				onPress: () => navigation.navigate("PatchForm", { valueId }),
			}}
		/>
	)
}
