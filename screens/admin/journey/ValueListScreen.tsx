import { useState } from "react"
import { AdminListScreen } from "../../../components/admin/AdminListScreen"
import { AdminRow } from "../../../components/admin/AdminRow"
import { HeaderButton } from "../../../components/admin/HeaderButton"
import { IconTile } from "../../../components/ui/IconTile"
import { formatCount, matchesSearch } from "../../../helpers/text"
import { useApiQuery } from "../../../hooks/useApiQuery"
import type { ScreenProps } from "../../../types/navigation"

export function ValueListScreen({ navigation }: ScreenProps<"ValueList">) {
	const [search, setSearch] = useState("")
	const query = useApiQuery("/values", {})
	const values = query.data?.items ?? []
	return (
		<AdminListScreen
			title="Values"
			headerRight={
				values.length > 1 && (
					<HeaderButton
						label="Reorder"
						icon="swap-vertical"
						onPress={() => navigation.navigate("ValueOrder")}
					/>
				)
			}
			search={{ label: "Search values", value: search, onChange: setSearch }}
			query={query}
			items={values.filter(({ name }) => matchesSearch(name, search))}
			renderItem={({ id, name, icon, accentColor, missionCount, patchCount }) => (
				<AdminRow
					title={name}
					subtitle={`${formatCount(missionCount, "mission")} · ${formatCount(patchCount, "patch", "patches")}`}
					leading={<IconTile icon={icon} accent={accentColor} />}
					onPress={() => navigation.navigate("ValueForm", { valueId: id })}
				/>
			)}
			empty={{
				icon: "heart",
				accent: "rose",
				title: "No values yet",
				message: "The journey is built from values, such as Kindness or Courage.",
			}}
			createAction={{ label: "New value", onPress: () => navigation.navigate("ValueForm", {}) }}
		/>
	)
}
