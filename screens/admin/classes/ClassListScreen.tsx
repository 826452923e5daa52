import { useState } from "react"
import { AdminListScreen } from "../../../components/admin/AdminListScreen"
import { AdminRow } from "../../../components/admin/AdminRow"
import { ClassIcon } from "../../../components/classes/ClassIcon"
import { Badge } from "../../../components/ui/Badge"
import { describeClassSize } from "../../../helpers/people"
import { formatClassName } from "../../../helpers/text"
import { useSchoolClasses } from "../../../hooks/useSchoolClasses"
import type { ScreenProps } from "../../../types/navigation"

export function ClassListScreen({ navigation }: ScreenProps<"ClassList">) {
	const [search, setSearch] = useState("")
	const query = useSchoolClasses(search)
	return (
		<AdminListScreen
			title="Classes"
			search={{ label: "Search classes", value: search, onChange: setSearch }}
			query={query}
			items={query.data}
			empty={{
				icon: "school",
				title: "No classes yet",
				message: "Create one, or load the whole school from a spreadsheet.",
				action: {
					label: "Import a class list",
					onPress: () => navigation.navigate("RosterImport", {}),
				},
			}}
			createAction={{ label: "New class", onPress: () => navigation.navigate("ClassForm", {}) }}
			renderItem={(schoolClass) => (
				<AdminRow
					title={formatClassName(schoolClass)}
					subtitle={describeClassSize(schoolClass)}
					leading={<ClassIcon isArchived={schoolClass.archived} />}
					badge={schoolClass.archived && <Badge label="Archived" />}
					onPress={() => navigation.navigate("ClassDetail", { classId: schoolClass.id })}
				/>
			)}
		/>
	)
}
