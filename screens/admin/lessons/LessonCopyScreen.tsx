import { useController } from "react-hook-form"
import { AdminFormScreen } from "../../../components/admin/AdminFormScreen"
import { ClassChecklist } from "../../../components/admin/ClassChecklist"
import { FormCard } from "../../../components/admin/FormCard"
import { FormLoader } from "../../../components/admin/FormLoader"
import { LessonSummary } from "../../../components/lessons/LessonSummary"
import { DateTimeField } from "../../../components/ui/DateTimeField"
import { FormTextField } from "../../../components/ui/FormTextField"
import { describeCopyResult } from "../../../helpers/content"
import { lessonCopySchema } from "../../../helpers/contentSchemas"
import { getDefaultLessonStart, getWeeklyStarts } from "../../../helpers/schedule"
import { useAdminForm } from "../../../hooks/useAdminForm"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

const TITLE = "Copy lesson"

export function LessonCopyScreen({ route }: ScreenProps<"LessonCopy">) {
	const query = useApiQuery("/lessons/{lesson_id}", { path: { lesson_id: route.params.lessonId } })
	return (
		<FormLoader title={TITLE} query={query}>
			{(lesson) => <LessonCopyForm lesson={lesson} />}
		</FormLoader>
	)
}

function LessonCopyForm({ lesson }: { lesson: Schemas["LessonRecord"] }) {
	const { api } = useSession()
	const form = useAdminForm({
		schema: lessonCopySchema,
		defaultValues: { classIds: [], startsAt: new Date(lesson.startsAt), weekCount: 1 },
		affectedUrls: ["/lessons"],
		onSave({ classIds, startsAt, weekCount }) {
			const targets = getWeeklyStarts(startsAt, weekCount).flatMap((start) =>
				classIds.map((classId) => ({ classId, startsAt: start.toISOString() })),
			)
			const path = { lesson_id: lesson.id }
			return api.request("post", "/lessons/{lesson_id}/copy", { path, body: { targets } })
		},
		getSavedMessage: describeCopyResult,
	})
	const { control } = form
	const start = useController({ control, name: "startsAt" })
	const classIds = useController({ control, name: "classIds" })

	return (
		<AdminFormScreen title={TITLE} form={form} saveLabel="Make copies">
			<LessonSummary lesson={lesson} />
			<FormCard title="When" hint="Each copy has the same plan and videos.">
				<DateTimeField
					dateLabel="Date"
					timeLabel="Time"
					value={start.field.value}
					onChange={start.field.onChange}
					getDefaultTime={getDefaultLessonStart}
					error={start.fieldState.error?.message}
				/>
				<FormTextField
					control={control}
					name="weekCount"
					label="Number of weeks"
					hint="More than 1 repeats it weekly at the same time"
					inputMode="numeric"
					returnKeyType="done"
				/>
			</FormCard>
			<ClassChecklist
				selectedIds={classIds.field.value}
				onChange={classIds.field.onChange}
				error={classIds.fieldState.error?.message}
			/>
		</AdminFormScreen>
	)
}
