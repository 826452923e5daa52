import { useNavigation } from "@react-navigation/native"
import { DetailScreen } from "../../components/layout/DetailScreen"
import { MissionLoader } from "../../components/teaching/MissionLoader"
import { MissionSummaryCard } from "../../components/teaching/MissionSummaryCard"
import { ReleaseCard } from "../../components/teaching/ReleaseCard"
import { ReleaseStudentList } from "../../components/teaching/ReleaseStudentList"
import { isVisibleToStudents } from "../../components/teaching/releaseState"
import { ArchivedNotice } from "../../components/ui/ArchivedNotice"
import { Button } from "../../components/ui/Button"
import { Notice } from "../../components/ui/Notice"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { Column } from "../../components/ui/Stack"
import { UploadCard } from "../../components/uploads/UploadCard"
import { formatCount } from "../../helpers/text"
import { useClass } from "../../hooks/useActiveClass"
import type { ClassMission } from "../../hooks/useClassMissions"
import { useMissionReviews } from "../../hooks/useMissionReviews"
import { useIsTeaching } from "../../hooks/useTeachingClasses"
import type { ScreenProps } from "../../types/navigation"

const TITLE = "Mission"

function ReleaseDetail({ classId, mission }: { classId: string; mission: ClassMission }) {
	const navigation = useNavigation()
	const { missionId, release, queueItem } = mission
	const isArchived = useClass(classId)?.archived
	const canSend = useIsTeaching(classId) && !release && !queueItem
	const reviews = useMissionReviews(classId)
	const pendingCount = reviews.countPending(mission)

	const sendButton = canSend && (
		<Button
			label="Send mission"
			icon="paper-plane"
			onPress={() => navigation.navigate("SendMission", { classId, missionId })}
		/>
	)
	const reviewButton = pendingCount > 0 && (
		<Button
			label={`Review ${formatCount(pendingCount, "submission")}`}
			onPress={() => reviews.startReview(mission)}
		/>
	)
	const header = (
		<Column gap="sm">
			{isArchived && <ArchivedNotice />}
			<MissionSummaryCard mission={mission} />
			{release ? (
				<ReleaseCard classId={classId} mission={mission} release={release} />
			) : (
				<Notice message="This class does not have this mission." />
			)}
			{queueItem && <UploadCard item={queueItem} />}
		</Column>
	)

	return (
		<DetailScreen title={TITLE} footer={sendButton || reviewButton}>
			{release && isVisibleToStudents(mission) ? (
				<ReleaseStudentList classId={classId} releaseId={release.id} header={header} />
			) : (
				<ScrollContent>{header}</ScrollContent>
			)}
		</DetailScreen>
	)
}

export function ReleaseDetailScreen({ route: { params } }: ScreenProps<"ReleaseDetail">) {
	return (
		<MissionLoader title={TITLE} {...params}>
			{(mission) => <ReleaseDetail classId={params.classId} mission={mission} />}
		</MissionLoader>
	)
}
