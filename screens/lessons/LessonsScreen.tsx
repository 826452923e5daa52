import { useState } from "react"
import { ClassContent, TabScreen, Toolbar } from "../../components/layout/TabScreen"
import { Schedule } from "../../components/lessons/Schedule"
import { ScheduleMenu } from "../../components/lessons/ScheduleMenu"
import { MediaLibrary } from "../../components/library/MediaLibrary"
import { SegmentedControl } from "../../components/ui/SegmentedControl"
import { useActiveClass } from "../../hooks/useActiveClass"
import { useProfile } from "../../hooks/useProfile"

const SEGMENTS = [
	{ value: "schedule", label: "Schedule" },
	{ value: "media", label: "Media" },
] as const

export function LessonsScreen() {
	const [segment, setSegment] = useState<"schedule" | "media">("schedule")
	const activeClass = useActiveClass()
	const hasMenu = useProfile().role === "coordinator" && segment === "schedule"
	return (
		<TabScreen
			title="Lessons"
			actions={hasMenu && activeClass && <ScheduleMenu schoolClass={activeClass} />}
		>
			<Toolbar>
				<SegmentedControl segments={SEGMENTS} value={segment} onChange={setSegment} />
			</Toolbar>
			{segment === "schedule" ? (
				<ClassContent>{(schoolClass) => <Schedule schoolClass={schoolClass} />}</ClassContent>
			) : (
				<MediaLibrary />
			)}
		</TabScreen>
	)
}
