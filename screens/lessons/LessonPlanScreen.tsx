import { DetailScreen } from "../../components/layout/DetailScreen"
import { LessonSummary } from "../../components/lessons/LessonSummary"
import { PlanSection } from "../../components/lessons/PlanSection"
import { MediaView } from "../../components/media/MediaView"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { EmptyState } from "../../components/ui/EmptyState"
import { QueryContent } from "../../components/ui/QueryContent"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { Row } from "../../components/ui/Stack"
import { splitPlanItems } from "../../helpers/schedule"
import { useLesson } from "../../hooks/useLesson"
import { useProfile } from "../../hooks/useProfile"
import { useRefreshControl } from "../../hooks/useRefreshControl"
import type { ScreenProps } from "../../types/navigation"

export function LessonPlanScreen({ navigation, route: { params } }: ScreenProps<"LessonPlan">) {
	const query = useLesson(params.classId, params.lessonId)
	const refreshControl = useRefreshControl(query.refresh)
	const isCoordinator = useProfile().role === "coordinator"
	const canEdit = isCoordinator && !query.data?.isClassArchived

	const footer = isCoordinator && query.data && (
		<Row gap="sm">
			<Button
				label="Copy"
				icon="copy-outline"
				variant={canEdit ? "tonal" : "primary"}
				fill
				onPress={() => navigation.navigate("LessonCopy", { lessonId: params.lessonId })}
			/>
			{canEdit && (
				<Button
					label="Edit"
					icon="create-outline"
					fill
					onPress={() => navigation.navigate("LessonForm", params)}
				/>
			)}
		</Row>
	)

	return (
		<DetailScreen title="Lesson plan" footer={footer}>
			<QueryContent query={query} skeleton="cards">
				{(lesson) => {
					const { videos, value } = lesson
					const objectives = splitPlanItems(lesson.objectives)
					const steps = splitPlanItems(lesson.steps)
					const isBlank = objectives.length + steps.length + videos.length === 0
					const accent = value?.accentColor ?? "sky"
					return (
						<ScrollContent refreshControl={refreshControl}>
							<LessonSummary lesson={lesson} />
							<PlanSection title="Objectives" items={objectives} accent={accent} />
							<PlanSection title="Steps" items={steps} accent={accent} isNumbered />
							{videos.length > 0 && (
								<Card>
									<SectionHeader title="Activity videos" />
									{videos.map((video, index) => (
										<MediaView
											key={video.mediaKey}
											media={video}
											label={`Activity video ${index + 1}`}
										/>
									))}
								</Card>
							)}
							{isBlank && (
								<EmptyState
									icon="document-text"
									accent={accent}
									title="No plan yet"
									message={
										canEdit
											? "Tap Edit to add objectives, steps and videos."
											: "Objectives, steps and videos show here once a coordinator adds them."
									}
								/>
							)}
						</ScrollContent>
					)
				}}
			</QueryContent>
		</DetailScreen>
	)
}
