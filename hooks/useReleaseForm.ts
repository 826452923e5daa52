import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useForm, type Control } from "react-hook-form"
import { createResolver } from "../helpers/formResolver"
import { createReleaseSchema, type ReleaseValues } from "../helpers/releases"
import { formatCount } from "../helpers/text"
import type { Write } from "../types/writes"
import { useApiQuery } from "./useApiQuery"
import type { ClassMission } from "./useClassMissions"
import { useDiscardGuard } from "./useDiscardGuard"
import { useToast } from "./useOverlays"
import { useSingleFlight } from "./useSingleFlight"
import { isPendingOrApplied, useEnqueue, useQueueItems } from "./useUploadQueue"

export interface ReleaseFormOptions {
	mission: ClassMission
	classId: string
	queueItemId?: string
}

interface ReleaseForm {
	control: Control<ReleaseValues>
	/** The form changes the dates of an existing release. */
	isRescheduling: boolean
	canChooseClasses: boolean
	sentClassIds: string[]
	/** The first field error, from the top of the form. */
	errorMessage: string | undefined
	/** Stays true after the writes are queued, while the screen closes. */
	isBusy: boolean
	submit(): void
}

function parseInstant(instant: string | null | undefined): Date | null {
	return instant ? new Date(instant) : null
}

function getInitialState({ mission: { release, queueItem }, queueItemId }: ReleaseFormOptions) {
	const write = queueItem?.id === queueItemId ? queueItem?.write : undefined
	if (!write || write.type === "cancelRelease") return { dates: release, releaseId: release?.id }
	const releaseId = write.type === "editRelease" ? write.releaseId : undefined
	return { dates: write, releaseId, replacedItemId: queueItemId }
}

function describeQueuedWrites(writes: Write[]): string {
	if (writes.length > 1) return `Sending to ${formatCount(writes.length, "class", "classes")}`
	return writes[0]?.type === "editRelease" ? "Saving the new dates" : "Sending the mission"
}

/** The classes that have the mission on the server or in the upload queue. */
function useSentClassIds(missionId: string): string[] {
	const releases = useApiQuery("/releases", { query: { missionId } }).data?.items ?? []
	const sends = useQueueItems("sendMission", (write) => write.missionId === missionId)
	const cancelledIds = useQueueItems("cancelRelease")
		.filter(isPendingOrApplied)
		.map(({ write }) => write.releaseId)
	return [
		...releases.filter(({ id }) => !cancelledIds.includes(id)),
		...sends.filter(isPendingOrApplied).map(({ write }) => write),
	].map(({ classId }) => classId)
}

/** Sends a mission with one queued write per class, or changes a release's dates. */
export function useReleaseForm(options: ReleaseFormOptions): ReleaseForm {
	const { mission, classId } = options
	const { missionId, title: missionTitle } = mission
	const navigation = useNavigation()
	const enqueue = useEnqueue()
	const showToast = useToast()
	const runOnce = useSingleFlight()
	const [isQueued, setIsQueued] = useState(false)
	// The form's own write changes `mission`, which must not turn a send into a date change.
	const [{ dates, releaseId, replacedItemId }] = useState(() => getInitialState(options))
	const sentClassIds = useSentClassIds(missionId).filter((id) => id !== classId)
	const { control, handleSubmit, formState } = useForm<ReleaseValues>({
		resolver: createResolver(createReleaseSchema(!!releaseId && !mission.isCancellable)),
		defaultValues: {
			classIds: [classId],
			opensAt: parseInstant(dates?.opensAt),
			dueAt: parseInstant(dates?.dueAt),
		},
	})
	const { errors } = formState
	const allowLeaving = useDiscardGuard(formState.isDirty)

	function createWrites(values: ReleaseValues): Write[] {
		const opensAt = values.opensAt?.toISOString() ?? null
		const fields = { missionId, dueAt: values.dueAt?.toISOString() ?? null }
		if (releaseId) {
			const opening = opensAt ?? new Date().toISOString()
			return [{ type: "editRelease", ...fields, classId, releaseId, opensAt: opening }]
		}
		return values.classIds
			.filter((id) => !sentClassIds.includes(id))
			.map((id) => ({ type: "sendMission", ...fields, classId: id, missionTitle, opensAt }))
	}

	async function queueWrites(values: ReleaseValues): Promise<void> {
		const writes = createWrites(values)
		for (const write of writes) {
			if (!(await enqueue(write, { replacedItemId }))) return
		}
		showToast({ message: describeQueuedWrites(writes) })
		setIsQueued(true)
		allowLeaving()
		if (navigation.isFocused()) navigation.goBack()
	}

	return {
		control,
		isRescheduling: releaseId !== undefined,
		canChooseClasses: !releaseId && !replacedItemId,
		sentClassIds,
		errorMessage: (errors.opensAt ?? errors.dueAt ?? errors.classIds)?.message,
		isBusy: formState.isSubmitting || isQueued,
		submit: () => void runOnce(handleSubmit(queueWrites)),
	}
}
