import { StackActions, useNavigation } from "@react-navigation/native"
import { AdminFormScreen } from "../../../components/admin/AdminFormScreen"
import { FormLoader } from "../../../components/admin/FormLoader"
import { LessonFields } from "../../../components/admin/LessonFields"
import { DetailScreen } from "../../../components/layout/DetailScreen"
import { EmptyState } from "../../../components/ui/EmptyState"
import { ScrollContent } from "../../../components/ui/ScrollContent"
import { lessonSchema } from "../../../helpers/contentSchemas"
import { useActiveClass, useClass, useWritableClasses } from "../../../hooks/useActiveClass"
import { useAdminForm } from "../../../hooks/useAdminForm"
import { useLesson } from "../../../hooks/useLesson"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

const DEFAULT_DURATION_MIN = 45

export function LessonFormScreen({ navigation, route: { params } }: ScreenProps<"LessonForm">) {
	const hasWritableClass = useWritableClasses().length > 0
	if (params.lessonId !== undefined) {
		return <SavedLessonForm classId={params.classId} lessonId={params.lessonId} />
	}
	if (hasWritableClass) return <LessonForm classId={params.classId} />
	return (
		<DetailScreen title="New lesson">
			<ScrollContent>
				<EmptyState
					icon="school"
					title="Lessons belong to a class"
					message="Create a class first, then plan its lessons."
					action={{ label: "Create a class", onPress: () => navigation.navigate("ClassForm", {}) }}
				/>
			</ScrollContent>
		</DetailScreen>
	)
}

function SavedLessonForm({ classId, lessonId }: { classId: string; lessonId: string }) {
	return (
		<FormLoader title="Edit lesson" query={useLesson(classId, lessonId)}>
			{(lesson) => <LessonForm classId={classId} lesson={lesson} />}
		</FormLoader>
	)
}

interface LessonFormProps {
	/** A new lesson without one starts in the active class. */
	classId: string | undefined
	lesson?: Schemas["LessonRecord"]
}

function LessonForm({ classId, lesson }: LessonFormProps) {
	const navigation = useNavigation()
	const { api } = useSession()
	const activeClass = useActiveClass()
	const initialClassId = classId ?? activeClass?.id ?? ""
	const isInitialClassArchived = useClass(initialClassId)?.archived
	const path = lesson && { lesson_id: lesson.id }
	const form = useAdminForm({
		schema: lessonSchema,
		defaultValues: {
			classId: lesson?.classId ?? (isInitialClassArchived ? "" : initialClassId),
			title: lesson?.title ?? "",
			startsAt: lesson && new Date(lesson.startsAt),
			durationMin: lesson?.durationMin ?? DEFAULT_DURATION_MIN,
			valueId: lesson?.valueId ?? null,
			objectives: lesson?.objectives ?? "",
			steps: lesson?.steps ?? "",
			videos: lesson?.videos ?? [],
			hasPendingUpload: false,
		},
		affectedUrls: ["/lessons"],
		onSave({ startsAt, videos, hasPendingUpload: _, ...fields }, idempotencyKey) {
			const videoKeys = videos.map(({ mediaKey }) => mediaKey)
			const body = { ...fields, startsAt: startsAt.toISOString(), videoKeys }
			return path
				? api.request("patch", "/lessons/{lesson_id}", { path, body })
				: api.request("post", "/lessons", { idempotencyKey, body })
		},
		getSavedMessage: () => "Lesson saved",
		onDeleted() {
			// The plan of a deleted lesson closes with its form.
			const isOpenedFromPlan = navigation.getState()?.routes.at(-2)?.name === "LessonPlan"
			navigation.dispatch(StackActions.pop(isOpenedFromPlan ? 2 : 1))
		},
	})

	return (
		<AdminFormScreen
			title={lesson ? "Edit lesson" : "New lesson"}
			form={form}
			deletion={
				path && {
					noun: "lesson",
					onDelete: () => api.request("delete", "/lessons/{lesson_id}", { path }),
				}
			}
		>
			<LessonFields control={form.control} isClassFixed={!!lesson} />
		</AdminFormScreen>
	)
}
