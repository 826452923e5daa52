import { useState } from "react"
import { AdminListScreen } from "../../../components/admin/AdminListScreen"
import { AdminRow } from "../../../components/admin/AdminRow"
import { ClassFilterChips } from "../../../components/classes/ClassFilterChips"
import { DateTile } from "../../../components/lessons/DateTile"
import { Button } from "../../../components/ui/Button"
import { IconButton } from "../../../components/ui/IconButton"
import { formatDateTime } from "../../../helpers/dates"
import { usePagedQuery } from "../../../hooks/useApiQuery"
import { useDebouncedValue } from "../../../hooks/useDebouncedValue"
import type { ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

export function LessonListScreen({ navigation }: ScreenProps<"LessonList">) {
	const [search, setSearch] = useState("")
	const [classId, setClassId] = useState<string>()
	const debouncedSearch = useDebouncedValue(search.trim())
	const query = usePagedQuery("/lessons", { query: { classId, search: debouncedSearch } })

	function renderLesson(lesson: Schemas["LessonRecord"]) {
		const { id: lessonId, title, startsAt, value, className, isClassArchived } = lesson
		const params = { lessonId, classId: lesson.classId }
		return (
			<AdminRow
				title={title}
				subtitle={formatDateTime(startsAt)}
				detail={isClassArchived ? `${className} (archived)` : className}
				leading={<DateTile instant={startsAt} accent={value?.accentColor} />}
				trailing={null}
				onPress={() =>
					isClassArchived
						? navigation.navigate("LessonPlan", params)
						: navigation.navigate("LessonForm", params)
				}
				controls={
					<IconButton
						icon="copy-outline"
						label={`Copy ${title}`}
						color="primary"
						onPress={() => navigation.navigate("LessonCopy", { lessonId })}
					/>
				}
			/>
		)
	}

	const copyButton =
		classId && query.data?.length ? (
			<Button
				label="Copy schedule"
				icon="copy-outline"
				variant="surface"
				isCompact
				onPress={() => navigation.navigate("ScheduleCopy", { classId })}
			/>
		) : undefined

	return (
		<AdminListScreen
			title="Lessons"
			search={{ label: "Search lessons", value: search, onChange: setSearch }}
			filters={<ClassFilterChips classId={classId} onSelect={setClassId} />}
			filterId={classId}
			query={query}
			items={query.data}
			listHeader={copyButton}
			renderItem={renderLesson}
			empty={{
				icon: "calendar",
				accent: "green",
				title: "No lessons yet",
				message: "Plan one class’s lessons, then copy them to the others.",
			}}
			createAction={{
				label: "New lesson",
				onPress: () => navigation.navigate("LessonForm", { classId }),
			}}
		/>
	)
}
