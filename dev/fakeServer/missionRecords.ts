import uuid from "react-native-uuid"
import type { Profile, Schemas } from "../../types/records"
import { listAttempts, listValueMissions, refreshProgress } from "./progress"
import { findRecord } from "./route"
import { toPerson, type FakeState } from "./state"

type Value = Schemas["ValueRecord"]
type Mission = Schemas["MissionRecord"]
type Patch = Schemas["PatchRecord"]
type Release = Schemas["ReleaseDetail"]
type Submission = Schemas["SubmissionDetail"]

export function toValueSummary({ id, name, icon, accentColor }: Value): Schemas["ValueSummary"] {
	return { id, name, icon, accentColor }
}

export function addValue(state: FakeState, overrides: Partial<Value> = {}): Value {
	const value: Value = {
		id: uuid.v4(),
		name: "Kindness",
		description: "",
		icon: "heart",
		accentColor: "rose",
		order: state.values.length + 1,
		missionCount: 0,
		patchCount: 0,
		...overrides,
	}
	state.values.push(value)
	refreshProgress(state)
	return value
}

/** Without `valueId`, returns the first value, and creates it if there is none. */
function resolveValue(state: FakeState, valueId: string | undefined): Value {
	return valueId ? findRecord(state.values, valueId, "value") : (state.values[0] ?? addValue(state))
}

export function addMission(state: FakeState, overrides: Partial<Mission> = {}): Mission {
	const value = resolveValue(state, overrides.valueId)
	const mission: Mission = {
		id: uuid.v4(),
		valueId: value.id,
		value: toValueSummary(value),
		title: "Write a thank-you card",
		instructions: "Pick someone who helps our school every day.",
		points: 20,
		proofTypes: ["text"],
		stageOrder: listValueMissions(state, value.id).length + 1,
		releaseCount: 0,
		...overrides,
	}
	state.missions.push(mission)
	value.missionCount += 1
	refreshProgress(state)
	return mission
}

export function addPatch(state: FakeState, overrides: Partial<Patch> = {}): Patch {
	const value = resolveValue(state, overrides.valueId)
	const patch: Patch = {
		id: uuid.v4(),
		valueId: value.id,
		value: toValueSummary(value),
		name: "Kind Heart",
		icon: value.icon,
		imageKey: null,
		ruleMissionsApproved: 1,
		valueMissionCount: value.missionCount,
		awardCount: 0,
		...overrides,
	}
	state.patches.push(patch)
	value.patchCount += 1
	refreshProgress(state)
	return patch
}

/** Defaults to a new mission that the first teacher opened just now in the first class. */
export function addRelease(state: FakeState, overrides: Partial<Release> = {}): Release {
	const release: Release = {
		id: uuid.v4(),
		missionId: overrides.missionId ?? addMission(state).id,
		classId: state.classes[0]!.id,
		opensAt: new Date().toISOString(),
		dueAt: null,
		sentBy: state.users.find(({ role }) => role === "teacher")!.id,
		...overrides,
	}
	state.releases.push(release)
	findRecord(state.missions, release.missionId, "mission").releaseCount += 1
	return release
}

/**
 * Adds the student's next attempt. With a `status` other than "submitted", the release's sender
 * has reviewed it and the student has seen the result.
 */
export function addSubmission(
	state: FakeState,
	release: Release,
	student: Profile,
	overrides: Partial<Submission> = {},
): Submission {
	const { missionId, classId, dueAt } = release
	const { title, instructions, points, proofTypes, value } = findRecord(
		state.missions,
		missionId,
		"mission",
	)
	const earlierAttempts = listAttempts(state, student.id, missionId)
	const { status = "submitted", media = null, queuedAt = new Date().toISOString() } = overrides
	const reviewer = status === "submitted" ? null : findRecord(state.users, release.sentBy, "user")
	const submission: Submission = {
		id: uuid.v4(),
		releaseId: release.id,
		missionId,
		mission: { id: missionId, title, instructions, points, proofTypes, value },
		classId,
		className: findRecord(state.classes, classId, "class").name,
		studentId: student.id,
		student: toPerson(student),
		attempt: earlierAttempts.length + 1,
		earlierAttempts,
		text: "I made a card for the cook.",
		media,
		mediaKey: media?.mediaKey ?? null,
		mediaType: media?.mediaType ?? null,
		shareOnMural: false,
		sharedPostId: null,
		status,
		feedback: status === "redo" ? "Tell me a little more." : null,
		reviewedBy: reviewer?.id ?? null,
		reviewer: reviewer && toPerson(reviewer),
		reviewedAt: reviewer && queuedAt,
		queuedAt,
		submittedAt: queuedAt,
		dueAt,
		isLate: earlierAttempts[0]?.isLate ?? (dueAt !== null && new Date(queuedAt) > new Date(dueAt)),
		...overrides,
	}
	state.submissions.push(submission)
	refreshProgress(state)
	return submission
}
