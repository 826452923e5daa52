import { DetailScreen } from "../../components/layout/DetailScreen"
import { MissionLoader } from "../../components/teaching/MissionLoader"
import { MissionSummaryCard } from "../../components/teaching/MissionSummaryCard"
import { ReleaseCard } from "../../components/teaching/ReleaseCard"
import { ReleaseStudentList } from "../../components/teaching/ReleaseStudentList"
import { ArchivedNotice } from "../../components/ui/ArchivedNotice"
import { Notice } from "../../components/ui/Notice"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { Column } from "../../components/ui/Stack"
import { UploadCard } from "../../components/uploads/UploadCard"
import { useClass } from "../../hooks/useActiveClass"
import type { ClassMission } from "../../hooks/useClassMissions"
import type { ScreenProps } from "../../types/navigation"

const TITLE = "Mission"

function ReleaseDetail({ classId, mission }: { classId: string; mission: ClassMission }) {
	const { release, queueItem } = mission
	const isArchived = useClass(classId)?.archived
	const header = (
		<Column gap="sm">
			{isArchived && <ArchivedNotice />}
			<MissionSummaryCard mission={mission} />
			{release ? (
				<ReleaseCard classId={classId} mission={mission} release={release} />
			) : (
				<Notice message="This mission is not sent to this class." />
			)}
			{queueItem && <UploadCard item={queueItem} />}
		</Column>
	)
	const isOnServer = release !== null && release.id !== queueItem?.recordId
	return (
		<DetailScreen title={TITLE}>
			{isOnServer ? (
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
