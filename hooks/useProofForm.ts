import { useEffect, useRef } from "react"
import { useForm } from "react-hook-form"
import { boolean, mixed, object } from "yup"
import { createResolver } from "../helpers/formResolver"
import { describeRequiredProof, hasRequiredProof, type ProofType } from "../helpers/proof"
import { createTextSchema, MAX_LENGTHS } from "../helpers/validation"
import type { Draft } from "../types/drafts"
import type { LocalMedia } from "../types/records"
import { useDraft } from "./useDraft"
import type { DisplayedMission } from "./useStudentMissions"
import { useEnqueue } from "./useUploadQueue"

type ProofValues = Required<Draft>

interface ProofFormCallbacks {
	onQueued(): void
	onInvalid(): void
}

function createProofSchema(proofTypes: ProofType[]) {
	const path = proofTypes.includes("text") ? "text" : "attachment"
	return object({
		text: createTextSchema(MAX_LENGTHS.proof),
		attachment: mixed<LocalMedia>().nullable().defined(),
		shareOnMural: boolean().defined(),
	}).test(
		({ text, attachment }, { createError }) =>
			hasRequiredProof(proofTypes, text, attachment?.mediaType) ||
			createError({ path, message: describeRequiredProof(proofTypes) }),
	)
}

/** The draft wins over the queued submission, which wins over the previous attempt's text. */
function getInitialValues(mission: DisplayedMission, draft: Draft | undefined): ProofValues {
	const previousAttempt = mission.attempts.at(-1)
	const savedValues = draft ?? mission.queuedSubmission?.write
	return {
		text: savedValues?.text ?? previousAttempt?.text ?? "",
		attachment: savedValues?.attachment ?? null,
		shareOnMural: savedValues?.shareOnMural ?? previousAttempt?.shareOnMural ?? false,
	}
}

/** Saves every change as a draft. Submitting replaces the mission's queued submission, if any. */
export function useProofForm(
	mission: DisplayedMission,
	{ onQueued, onInvalid }: ProofFormCallbacks,
) {
	const { classId, releaseId, title, proofTypes, queuedSubmission } = mission
	const enqueue = useEnqueue()
	const draftKey = `submission:${releaseId}` as const
	const { initialDraft, saveDraft } = useDraft(draftKey)
	const isQueuing = useRef(false)
	const { control, formState, handleSubmit, setValue, subscribe, trigger } = useForm<ProofValues>({
		defaultValues: getInitialValues(mission, initialDraft),
		resolver: createResolver(createProofSchema(proofTypes)),
	})

	useEffect(
		() =>
			subscribe({
				formState: { values: true },
				// An event without `name` is a change of state, such as the end of a submit.
				callback: ({ name, values }) => name && saveDraft({ ...values }),
			}),
		[saveDraft, subscribe],
	)

	function setAttachment(attachment: LocalMedia | null): void {
		setValue("attachment", attachment)
		// An attachment can also clear the error of the text field.
		if (formState.isSubmitted) void trigger()
	}

	async function queueSubmission(values: ProofValues): Promise<void> {
		if (isQueuing.current) return
		isQueuing.current = true
		const item = await enqueue(
			{ type: "createSubmission", classId, releaseId, missionTitle: title, ...values },
			{ replacedItemId: queuedSubmission?.id, draftKey },
		)
		isQueuing.current = item !== undefined
		if (item) onQueued()
	}

	return {
		control,
		recoveryDraft: { key: draftKey, defaultDraft: getInitialValues(mission, undefined) },
		isSubmitting: formState.isSubmitting,
		setAttachment,
		submitProof: () => handleSubmit(queueSubmission, onInvalid)(),
	}
}
