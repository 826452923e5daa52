import { View } from "react-native"
import { DetailScreen } from "../../components/layout/DetailScreen"
import { MissionLoader } from "../../components/teaching/MissionLoader"
import { MissionHeading, MissionSummaryCard } from "../../components/teaching/MissionSummaryCard"
import { ReadOnlyNotice } from "../../components/teaching/ReadOnlyNotice"
import { ReleaseClassesCard } from "../../components/teaching/ReleaseClassesCard"
import { ReleaseDateCards } from "../../components/teaching/ReleaseDateCards"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { Notice } from "../../components/ui/Notice"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { useReleaseForm, type ReleaseFormOptions } from "../../hooks/useReleaseForm"
import { useIsTeaching, useTeachingClasses } from "../../hooks/useTeachingClasses"
import type { ScreenProps } from "../../types/navigation"

function SendMissionForm(options: ReleaseFormOptions) {
	const { mission, classId } = options
	const form = useReleaseForm(options)
	const { control, isRescheduling, errorMessage } = form
	const classes = useTeachingClasses()
	const isTeaching = useIsTeaching(classId)

	const footer = isTeaching && (
		<>
			{!!errorMessage && (
				// The field can be out of view. It also announces the error, so this copy is hidden.
				<View aria-hidden>
					<Notice message={errorMessage} accent="red" icon="alert-circle" />
				</View>
			)}
			<Button
				label={isRescheduling ? "Save dates" : "Send mission"}
				icon={isRescheduling ? "checkmark" : "paper-plane"}
				isLoading={form.isBusy}
				onPress={form.submit}
			/>
		</>
	)

	return (
		<DetailScreen title={isRescheduling ? "Change dates" : "Send mission"} footer={footer}>
			<ScrollContent>
				{!isTeaching && <ReadOnlyNotice classId={classId} />}
				{isRescheduling ? (
					<Card>
						<MissionHeading mission={mission} />
					</Card>
				) : (
					<MissionSummaryCard mission={mission} />
				)}
				<ReleaseDateCards control={control} />
				{form.canChooseClasses && classes.length > 1 && (
					<ReleaseClassesCard
						control={control}
						classes={classes}
						sentClassIds={form.sentClassIds}
					/>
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
