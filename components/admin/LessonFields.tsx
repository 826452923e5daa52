import { useController, type Control } from "react-hook-form"
import { StyleSheet } from "react-native"
import { CONTENT_LIMITS, type LessonValues } from "../../helpers/contentSchemas"
import { getDefaultLessonStart } from "../../helpers/schedule"
import { MAX_LENGTHS } from "../../helpers/validation"
import { DateTimeField } from "../ui/DateTimeField"
import { FormTextField } from "../ui/FormTextField"
import { AttachedVideo } from "./AttachedVideo"
import { ClassSelectField } from "./ClassSelectField"
import { FormCard } from "./FormCard"
import { UploadField } from "./UploadField"
import { ValueField } from "./ValueField"

interface LessonFieldsProps {
	control: Control<LessonValues>
	/** A saved lesson stays in its class. Other classes get a copy. */
	isClassFixed: boolean
}

export function LessonFields({ control, isClassFixed }: LessonFieldsProps) {
	const classId = useController({ control, name: "classId" })
	const start = useController({ control, name: "startsAt" })
	const { value: videos, onChange: setVideos } = useController({ control, name: "videos" }).field
	return (
		<>
			<FormCard>
				<FormTextField
					control={control}
					name="title"
					label="Title"
					characterLimit={MAX_LENGTHS.name}
				/>
				<ClassSelectField
					label="Class"
					value={classId.field.value}
					onChange={classId.field.onChange}
					error={classId.fieldState.error?.message}
					disabled={isClassFixed}
				/>
				<DateTimeField
					dateLabel="Date"
					timeLabel="Time"
					value={start.field.value ?? null}
					onChange={start.field.onChange}
					getDefaultTime={getDefaultLessonStart}
					error={start.fieldState.error?.message}
				/>
				<FormTextField
					control={control}
					name="durationMin"
					label="Length in minutes"
					inputMode="numeric"
					returnKeyType="done"
				/>
				<ValueField control={control} name="valueId" isOptional />
			</FormCard>
			<FormCard title="Plan" hint="Start a new line for each objective and each step.">
				<FormTextField
					control={control}
					name="objectives"
					label="Objectives"
					multiline
					characterLimit={CONTENT_LIMITS.objectivesLength}
				/>
				<FormTextField
					control={control}
					name="steps"
					label="Steps"
					multiline
					characterLimit={CONTENT_LIMITS.stepsLength}
					contentStyle={styles.steps}
				/>
			</FormCard>
			<FormCard
				title="Activity videos"
				hint={`Up to ${CONTENT_LIMITS.lessonVideoCount}. Only staff can watch them.`}
			>
				{videos.map((video, index) => (
					<AttachedVideo
						key={video.mediaKey}
						video={video}
						title={`Video ${index + 1}`}
						onRemove={() => setVideos(videos.filter((other) => other !== video))}
					/>
				))}
				<UploadField
					control={control}
					name="hasPendingUpload"
					mediaType="video"
					isFull={videos.length >= CONTENT_LIMITS.lessonVideoCount}
					onUploaded={(video) => setVideos([...videos, video])}
				/>
			</FormCard>
		</>
	)
}

const styles = StyleSheet.create({ steps: { minHeight: 208 } })
