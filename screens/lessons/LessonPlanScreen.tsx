import { DetailScreen } from "../../components/layout/DetailScreen"
import { LessonSummary } from "../../components/lessons/LessonSummary"
import { PlanSection } from "../../components/lessons/PlanSection"
import { MediaView } from "../../components/media/MediaView"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { Notice } from "../../components/ui/Notice"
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

	const footer = isCoordinator && query.data && (
		<Row gap="sm">
			<Button
				label="Copy"
				icon="copy-outline"
				variant="tonal"
				fill
				onPress={() => navigation.navigate("LessonCopy", { lessonId: params.lessonId })}
			/>
			{!query.data.isClassArchived && (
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
					const { objectives, steps, videos, value } = lesson
					const accent = value?.accentColor ?? "sky"
					return (
						<ScrollContent refreshControl={refreshControl}>
							<LessonSummary lesson={lesson} />
							<PlanSection title="Objectives" items={splitPlanItems(objectives)} accent={accent} />
							<PlanSection title="Steps" items={splitPlanItems(steps)} accent={accent} isNumbered />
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
							{!objectives && !steps && videos.length === 0 && (
								<Notice message="This lesson has no plan yet." />
							)}
						</ScrollContent>
					)
				}}
			</QueryContent>
		</DetailScreen>
	)
}
