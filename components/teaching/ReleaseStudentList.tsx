import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { formatTimeAgo } from "../../helpers/dates"
import { MAX_ATTEMPT_COUNT } from "../../helpers/proof"
import { spacing } from "../../helpers/theme"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useSession } from "../../hooks/useSession"
import { isPendingOrApplied, useQueueItems } from "../../hooks/useUploadQueue"
import type { Schemas } from "../../types/records"
import { Avatar } from "../ui/Avatar"
import { Badge } from "../ui/Badge"
import { GroupedRow } from "../ui/GroupedRow"
import { List } from "../ui/List"
import { ListRow } from "../ui/ListRow"
import { QueryContent } from "../ui/QueryContent"
import { SectionHeader } from "../ui/SectionHeader"

type Entry = Schemas["ReleaseStudent"]
type StudentRow = { title: string; count: number } | (Entry & { isFirst: boolean; isLast: boolean })

const GROUPS = [
	{ status: null, title: "Not submitted yet" },
	{ status: "submitted", title: "Waiting for review" },
	{ status: "redo", title: "Asked to redo" },
	{ status: "approved", title: "Approved" },
]

interface ReleaseStudentListProps {
	classId: string
	releaseId: string
	header: ReactElement
}

function groupByStatus(entries: Entry[]): StudentRow[] {
	return GROUPS.flatMap(({ status, title }) => {
		const rows = entries
			.filter((entry) => entry.status === status)
			.map((entry, index, { length }) => ({
				...entry,
				isFirst: index === 0,
				isLast: index === length - 1,
			}))
		return rows.length > 0 ? [{ title, count: rows.length }, ...rows] : []
	})
}

function describeAttempt({ submittedAt, attemptCount }: Entry): string | undefined {
	if (!submittedAt) return undefined
	return `Attempt ${attemptCount} of ${MAX_ATTEMPT_COUNT} · ${formatTimeAgo(submittedAt)}`
}

export function ReleaseStudentList({ classId, releaseId, header }: ReleaseStudentListProps) {
	const navigation = useNavigation()
	const { invalidate } = useSession()
	const query = useApiQuery("/releases/{release_id}/students", { path: { release_id: releaseId } })
	const reviews = useQueueItems("reviewSubmission").filter(isPendingOrApplied)

	function applyQueuedReview(entry: Entry): Entry {
		const review = reviews.find(({ write }) => write.submissionId === entry.submissionId)?.write
		if (!review) return entry
		return { ...entry, status: review.outcome === "approve" ? "approved" : "redo" }
	}

	function openEntry({ submissionId, student }: Entry): void {
		if (submissionId) navigation.navigate("Review", { classId, releaseId, submissionId })
		else navigation.navigate("StudentProfile", { classId, userId: student.id })
	}

	function renderRow({ item }: { item: StudentRow }) {
		if ("title" in item) {
			return (
				<View style={styles.groupTitle}>
					<SectionHeader title={item.title} detail={String(item.count)} />
				</View>
			)
		}
		return (
			<GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
				<ListRow
					title={item.student.name}
					subtitle={describeAttempt(item)}
					leading={<Avatar person={item.student} size={40} />}
					badge={item.isLate && <Badge label="Late" accent="red" />}
					onPress={() => openEntry(item)}
				/>
			</GroupedRow>
		)
	}

	return (
		<List
			query={{ refresh: () => invalidate("/classes/", "/releases") }}
			header={header}
			ListHeaderComponentStyle={null}
			ItemSeparatorComponent={null}
			data={query.data && groupByStatus(query.data.items.map(applyQueuedReview))}
			ListEmptyComponent={
				<View style={styles.placeholder}>
					<QueryContent query={query} skeleton="group">
						{() => null}
					</QueryContent>
				</View>
			}
			keyExtractor={(row) => ("title" in row ? row.title : row.student.id)}
			getItemType={(row) => ("title" in row ? "title" : "student")}
			renderItem={renderRow}
			empty={{ icon: "people", title: "No students in this class yet" }}
		/>
	)
}

const styles = StyleSheet.create({
	placeholder: { minHeight: 360, marginHorizontal: -spacing.md },
	groupTitle: { paddingTop: spacing.md, paddingBottom: spacing.xs },
})
