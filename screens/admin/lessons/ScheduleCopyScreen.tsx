import { useController } from "react-hook-form"
import { AdminFormScreen } from "../../../components/admin/AdminFormScreen"
import { ClassChecklist } from "../../../components/admin/ClassChecklist"
import { FormLoader } from "../../../components/admin/FormLoader"
import { DetailScreen } from "../../../components/layout/DetailScreen"
import { Card } from "../../../components/ui/Card"
import { EmptyState } from "../../../components/ui/EmptyState"
import { IconTile } from "../../../components/ui/IconTile"
import { ListRow } from "../../../components/ui/ListRow"
import { ScrollContent } from "../../../components/ui/ScrollContent"
import { Text } from "../../../components/ui/Text"
import { describeCopyResult } from "../../../helpers/content"
import { scheduleCopySchema } from "../../../helpers/contentSchemas"
import { formatCount } from "../../../helpers/text"
import { useClass } from "../../../hooks/useActiveClass"
import { useAdminForm } from "../../../hooks/useAdminForm"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"

const TITLE = "Copy schedule"

export function ScheduleCopyScreen({ navigation, route }: ScreenProps<"ScheduleCopy">) {
	const { classId } = route.params
	const query = useApiQuery("/lessons", { query: { classId } })
	return (
		<FormLoader title={TITLE} query={query}>
			{({ items }) =>
				items.length > 0 ? (
					<ScheduleCopyForm classId={classId} lessonCount={items.length} />
				) : (
					<DetailScreen title={TITLE}>
						<ScrollContent>
							<EmptyState
								icon="calendar"
								accent="green"
								title="No lessons to copy"
								message="Choose a class that already has lessons."
								action={{ label: "Go back", onPress: navigation.goBack }}
							/>
						</ScrollContent>
					</DetailScreen>
				)
			}
		</FormLoader>
	)
}

function ScheduleCopyForm({ classId, lessonCount }: { classId: string; lessonCount: number }) {
	const { api } = useSession()
	const sourceClass = useClass(classId)
	const form = useAdminForm({
		schema: scheduleCopySchema,
		defaultValues: { classIds: [] },
		affectedUrls: ["/lessons"],
		onSave: (body) =>
			api.request("post", "/classes/{class_id}/lessons/copy", {
				path: { class_id: classId },
				body,
			}),
		getSavedMessage: describeCopyResult,
	})
	const { field, fieldState } = useController({ control: form.control, name: "classIds" })

	return (
		<AdminFormScreen
			title={TITLE}
			form={form}
			saveLabel={`Copy ${formatCount(lessonCount, "lesson")}`}
		>
			<Card>
				<ListRow
					title={sourceClass?.name ?? "This class"}
					subtitle={formatCount(lessonCount, "lesson")}
					leading={<IconTile icon="calendar" accent="green" />}
				/>
				<Text variant="small" color="textMuted">
					Copies keep their dates, plans and videos. A class that already has a lesson with the same
					title and time keeps its own.
				</Text>
			</Card>
			<ClassChecklist
				selectedIds={field.value}
				onChange={field.onChange}
				excludedId={classId}
				error={fieldState.error?.message}
			/>
		</AdminFormScreen>
	)
}
