import { DetailScreen } from "../../components/layout/DetailScreen"
import { MissionLoader } from "../../components/teaching/MissionLoader"
import { MissionSummaryCard } from "../../components/teaching/MissionSummaryCard"
import { ReleaseClassesCard } from "../../components/teaching/ReleaseClassesCard"
import { ReleaseDatesCard } from "../../components/teaching/ReleaseDatesCard"
import { Button } from "../../components/ui/Button"
import { Notice } from "../../components/ui/Notice"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { useReleaseForm, type ReleaseFormOptions } from "../../hooks/useReleaseForm"
import { useTeachingClasses } from "../../hooks/useTeachingClasses"
import type { ScreenProps } from "../../types/navigation"

function SendMissionForm(options: ReleaseFormOptions) {
	const { control, isRescheduling, canChooseClasses, sentClassIds, isBusy, submit } =
		useReleaseForm(options)
	const classes = useTeachingClasses()
	const isWritable = classes.some(({ id }) => id === options.classId)
	return (
		<DetailScreen
			title={isRescheduling ? "Change dates" : "Send mission"}
			footer={
				isWritable && (
					<Button
						label={isRescheduling ? "Save dates" : "Send mission"}
						icon={isRescheduling ? "checkmark" : "paper-plane"}
						isLoading={isBusy}
						onPress={submit}
					/>
				)
			}
		>
			<ScrollContent>
				{!isWritable && (
					<Notice icon="lock-closed" accent="amber" message="This class is read-only." />
				)}
				<MissionSummaryCard mission={options.mission} />
				<ReleaseDatesCard control={control} />
				{canChooseClasses && classes.length > 1 && (
					<ReleaseClassesCard control={control} classes={classes} sentClassIds={sentClassIds} />
				)}
			</ScrollContent>
		</DetailScreen>
	)
}

export function SendMissionScreen({ route: { params } }: ScreenProps<"SendMission">) {
	return (
		<MissionLoader title="Send mission" {...params}>
			{(mission) => <SendMissionForm mission={mission} {...params} />}
		</MissionLoader>
	)
}
