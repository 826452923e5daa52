import { useRef } from "react"
import { useController } from "react-hook-form"
import { StyleSheet } from "react-native"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import { formatProofTypes, MAX_PROOF_DURATION_SEC } from "../../helpers/proof"
import { isMissionOverdue } from "../../helpers/studentMissions"
import { spacing } from "../../helpers/theme"
import { MAX_LENGTHS } from "../../helpers/validation"
import { useMediaPicker } from "../../hooks/useMediaPicker"
import { useProofForm } from "../../hooks/useProofForm"
import { useQueuedAnnouncement } from "../../hooks/useQueuedAnnouncement"
import type { DisplayedMission } from "../../hooks/useStudentMissions"
import { ATTACHED_LABELS, AttachmentField } from "../media/AttachmentField"
import { Badge } from "../ui/Badge"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { FormTextField } from "../ui/FormTextField"
import { ErrorNotice, Notice } from "../ui/Notice"
import { ScrollContent } from "../ui/ScrollContent"
import { SectionHeader } from "../ui/SectionHeader"
import { Row } from "../ui/Stack"
import { SwitchRow } from "../ui/SwitchRow"
import { AttemptHistory } from "./AttemptHistory"
import { MissionBrief } from "./MissionBrief"
import { MissionFrame } from "./MissionFrame"
import { TeacherFeedback } from "./TeacherFeedback"

interface ProofFormProps {
	mission: DisplayedMission
	onQueued: () => void
}

/** The detail screen of a mission that can be answered now. */
export function ProofForm({ mission, onQueued }: ProofFormProps) {
	const { classId, status, dueAt, proofTypes, attempts, queuedSubmission } = mission
	const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
	const formOffset = useRef(0)
	const announceQueued = useQueuedAnnouncement()
	const { control, recoveryDraft, isSubmitting, setAttachment, submitProof } = useProofForm(
		mission,
		{
			onQueued() {
				announceQueued("mission")
				onQueued()
			},
			onInvalid: () => scrollRef.current?.scrollTo({ y: formOffset.current - spacing.sm }),
		},
	)
	const attachmentField = useController({ control, name: "attachment" })
	const sharingField = useController({ control, name: "shareOnMural" }).field
	const attachment = attachmentField.field.value
	const allowsText = proofTypes.includes("text")
	const picker = useMediaPicker({
		mediaTypes: proofTypes.filter((type) => type !== "text"),
		maxDurationSec: MAX_PROOF_DURATION_SEC,
		recoveryDraft,
		onPicked: setAttachment,
	})
	const previousAttempt = attempts.at(-1)
	const footer = (
		<Button
			label={previousAttempt ? "Send again" : "Send"}
			icon="paper-plane"
			isLoading={isSubmitting}
			disabled={picker.isPreparing}
			onPress={submitProof}
		/>
	)

	return (
		<MissionFrame mission={mission} footer={footer}>
			<ScrollContent ref={scrollRef}>
				<MissionBrief mission={mission} />
				<ErrorNotice message={queuedSubmission?.failureMessage ?? undefined} />
				{previousAttempt && (
					<Card>
						<TeacherFeedback attempt={previousAttempt} />
					</Card>
				)}
				{!previousAttempt && isMissionOverdue(status, dueAt) && (
					<Notice
						icon="time"
						accent="amber"
						message="The due date has passed, but you can still send it."
					/>
				)}
				<Card onLayout={({ nativeEvent }) => (formOffset.current = nativeEvent.layout.y)}>
					<Row justify="space-between" wrap>
						<SectionHeader title="Your proof" />
						{attachment ? (
							<Badge
								label={ATTACHED_LABELS[attachment.mediaType]}
								icon="checkmark"
								accent="green"
							/>
						) : (
							<Badge label={formatProofTypes(proofTypes)} />
						)}
					</Row>
					{(picker.mediaTypes.length > 0 || attachment) && (
						<AttachmentField
							picker={picker}
							value={attachment}
							onRemove={() => setAttachment(null)}
							error={attachmentField.fieldState.error?.message}
							allowsText={allowsText}
						/>
					)}
					<FormTextField
						control={control}
						name="text"
						label={allowsText ? "Tell what you did" : "Add a note"}
						multiline
						contentStyle={!allowsText && styles.note}
						characterLimit={MAX_LENGTHS.proof}
					/>
					<SwitchRow
						title="Share on mural"
						subtitle="Your class sees it once it is approved"
						value={sharingField.value}
						onChange={sharingField.onChange}
					/>
				</Card>
				<AttemptHistory attempts={attempts} classId={classId} scrollRef={scrollRef} />
			</ScrollContent>
		</MissionFrame>
	)
}

const styles = StyleSheet.create({ note: { minHeight: 56 } })
