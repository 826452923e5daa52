import { useNavigation } from "@react-navigation/native"
import type { FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef, useState } from "react"
import { sortStudents, type RosterOrder } from "../../helpers/roster"
import { formatCount, matchesSearch } from "../../helpers/text"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useDebouncedValue } from "../../hooks/useDebouncedValue"
import { useRefreshOnReturn } from "../../hooks/useRefreshOnReturn"
import { isPendingOrApplied, useQueueItems } from "../../hooks/useUploadQueue"
import type { Schemas } from "../../types/records"
import { Toolbar } from "../layout/TabScreen"
import type { EmptyStateProps } from "../ui/EmptyState"
import { GroupedRow } from "../ui/GroupedRow"
import { List } from "../ui/List"
import { QueryContent } from "../ui/QueryContent"
import { SearchField } from "../ui/SearchField"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { DEFAULT_ORDER, ORDER_LABELS, RosterOrderButton } from "./RosterOrderButton"
import { RosterRow } from "./RosterRow"

type Student = Schemas["RosterStudent"]

export function RosterSection({ classId }: { classId: string }) {
	const navigation = useNavigation()
	const query = useApiQuery("/roster", { query: { classId } })
	useRefreshOnReturn(query.refresh)
	const mutes = useQueueItems("muteStudent", (write) => write.classId === classId)
	const [search, setSearch] = useState("")
	const [order, setOrder] = useState<RosterOrder>(DEFAULT_ORDER)
	const listRef = useRef<FlashListRef<Student>>(null)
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

	const orderText = order === DEFAULT_ORDER ? undefined : `${ORDER_LABELS[order]} first`
	const resultText = search.trim() ? `${formatCount(students.length, "student")} found` : undefined
	useAnnouncement(orderText)
	useAnnouncement(useDebouncedValue(resultText))

	useEffect(() => {
		listRef.current?.scrollToOffset({ offset: 0, animated: false })
	}, [search])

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
						<RosterOrderButton order={order} onChange={setOrder} />
					</Row>
				</Toolbar>
			)}
			<QueryContent query={query} skeleton="group">
				{() => (
					<List
						// Recycled rows would keep their old order for a screen reader.
						key={order}
						ref={listRef}
						header={
							orderText ? (
								<Text variant="small" weight="bold" color="textMuted">
									{orderText}
								</Text>
							) : undefined
						}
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
		</>
	)
}
