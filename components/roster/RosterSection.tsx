import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { sortStudents, type RosterOrder } from "../../helpers/roster"
import { formatCount, matchesSearch } from "../../helpers/text"
import { useApiQuery } from "../../hooks/useApiQuery"
import { isPendingOrApplied, useQueueItems } from "../../hooks/useUploadQueue"
import type { Schemas } from "../../types/records"
import { Toolbar } from "../layout/TabScreen"
import { ChoiceRow } from "../ui/ChoiceRow"
import type { EmptyStateProps } from "../ui/EmptyState"
import { GroupedRow } from "../ui/GroupedRow"
import { IconButton } from "../ui/IconButton"
import { List } from "../ui/List"
import { QueryContent } from "../ui/QueryContent"
import { SearchField } from "../ui/SearchField"
import { Sheet } from "../ui/Sheet"
import { Column, Row } from "../ui/Stack"
import { RosterRow } from "./RosterRow"

type Student = Schemas["RosterStudent"]

const ORDER_LABELS: Record<RosterOrder, string> = {
	name: "Name",
	points: "Most points",
	patches: "Most patches",
	activity: "Least recently active",
}

export function RosterSection({ classId }: { classId: string }) {
	const navigation = useNavigation()
	const query = useApiQuery("/roster", { query: { classId } })
	const mutes = useQueueItems("muteStudent", (write) => write.classId === classId)
	const [search, setSearch] = useState("")
	const [order, setOrder] = useState<RosterOrder>("name")
	const [isOrderOpen, setIsOrderOpen] = useState(false)
	const studentCount = query.data?.items.length ?? 0
	const students = sortStudents(query.data?.items ?? [], order).filter(({ name }) =>
		matchesSearch(name, search),
	)
	const empty: EmptyStateProps =
		studentCount > 0
			? {
					icon: "search",
					title: "No student has this name",
					action: { label: "Show everyone", onPress: () => setSearch("") },
				}
			: {
					icon: "people",
					title: "No students yet",
					message: "Students show here once they accept their invite.",
					action: { label: "Check again", icon: "refresh", onPress: query.refresh },
				}

	function applyQueuedMute(student: Student): Student {
		const mute = mutes.findLast(
			(item) => isPendingOrApplied(item) && item.write.userId === student.id,
		)
		return { ...student, muted: mute?.write.isMuted ?? student.muted }
	}

	return (
		<>
			{studentCount > 0 && (
				<Toolbar>
					<Row>
						<Column fill>
							<SearchField
								label={`Search ${formatCount(studentCount, "student")}`}
								value={search}
								onChange={setSearch}
							/>
						</Column>
						<IconButton
							icon="swap-vertical"
							label={`Sort: ${ORDER_LABELS[order]}`}
							variant={order === "name" ? "plain" : "primary"}
							onPress={() => setIsOrderOpen(true)}
						/>
					</Row>
				</Toolbar>
			)}
			<QueryContent query={query} skeleton="rows">
				{() => (
					<List
						key={order}
						query={query}
						data={students.map(applyQueuedMute)}
						keyExtractor={({ id }) => id}
						ItemSeparatorComponent={null}
						empty={empty}
						renderItem={({ item, index }) => (
							<GroupedRow isFirst={index === 0} isLast={index === students.length - 1}>
								<RosterRow
									student={item}
									onPress={() =>
										navigation.navigate("StudentProfile", { classId, userId: item.id })
									}
								/>
							</GroupedRow>
						)}
					/>
				)}
			</QueryContent>
			<Sheet title="Sort by" isOpen={isOrderOpen} onClose={() => setIsOrderOpen(false)}>
				{Object.entries(ORDER_LABELS).map(([value, label]) => (
					<ChoiceRow
						key={value}
						title={label}
						isChecked={value === order}
						onPress={() => {
							setIsOrderOpen(false)
							setOrder(value as RosterOrder)
						}}
					/>
				))}
			</Sheet>
		</>
	)
}
