import { useNavigation } from "@react-navigation/native"
import { useMemo } from "react"
import { StyleSheet } from "react-native"
import { groupByWeek } from "../../helpers/schedule"
import { spacing } from "../../helpers/theme"
import type { ActiveClass } from "../../hooks/useActiveClass"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useProfile } from "../../hooks/useProfile"
import { useRefreshOnReturn } from "../../hooks/useRefreshOnReturn"
import { useToday } from "../../hooks/useToday"
import type { EmptyStateProps } from "../ui/EmptyState"
import { List } from "../ui/List"
import { QueryContent } from "../ui/QueryContent"
import { WeekSection } from "./WeekSection"

/** A class's lessons by week, opened on the current week. */
export function Schedule({ schoolClass }: { schoolClass: ActiveClass }) {
	const { id: classId, archived } = schoolClass
	const navigation = useNavigation()
	const canEdit = useProfile().role === "coordinator" && !archived
	const today = useToday()
	const query = useApiQuery("/lessons", { query: { classId } })
	useRefreshOnReturn(query.refresh)
	const lessons = query.data?.items
	const weeks = useMemo(
		() => (lessons?.length ? groupByWeek(lessons, today) : []),
		[lessons, today],
	)
	const currentWeekIndex = weeks.findIndex(({ offset }) => offset === 0)

	const emptyAction: EmptyStateProps["action"] = canEdit
		? { label: "Plan a lesson", onPress: () => navigation.navigate("LessonForm", { classId }) }
		: { label: "Check again", icon: "refresh", onPress: query.refresh }
	return (
		<QueryContent query={query} skeleton="rows">
			{() => (
				<List
					// A new day opens the list on the current week again.
					key={today}
					query={query}
					data={weeks}
					keyExtractor={({ startDay }) => startDay}
					initialScrollIndex={currentWeekIndex}
					ItemSeparatorComponent={null}
					contentContainerStyle={styles.content}
					renderItem={({ item }) => <WeekSection week={item} today={today} />}
					empty={{
						icon: "calendar",
						accent: "green",
						title: "No lessons yet",
						message: "Lessons planned for this class show here, week by week.",
						action: emptyAction,
					}}
				/>
			)}
		</QueryContent>
	)
}

const styles = StyleSheet.create({ content: { padding: spacing.md, paddingTop: 0 } })
