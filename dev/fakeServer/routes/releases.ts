import type { Schemas } from "../../../types/records"
import { listMemberIds, notifyAboutMission } from "../missionEffects"
import { addRelease } from "../missionRecords"
import { createSinglePage, defineRoute, FakeRefusal, findRecord } from "../route"

type Release = Schemas["ReleaseDetail"]

export function isReleaseOpen({ opensAt }: Release): boolean {
	return new Date(opensAt) <= new Date()
}

function requireOrderedDates({ opensAt, dueAt }: Pick<Release, "opensAt" | "dueAt">): void {
	if (!dueAt || new Date(dueAt) > new Date(opensAt)) return
	const message = "The due date must be after the opening date"
	throw new FakeRefusal(422, "due_before_opening", message, { dueAt: message })
}

export const RELEASE_ROUTES = [
	defineRoute("get", "/releases", ({ state, user, query }) => {
		const classIds = query.classId ? [query.classId] : user.classes.map(({ id }) => id)
		return createSinglePage(
			state.releases.filter(
				({ classId, missionId }) =>
					classIds.includes(classId) && missionId === (query.missionId ?? missionId),
			),
		)
	}),

	defineRoute("post", "/releases", (request) => {
		const { state, user, body, recordId, emit } = request
		const { classId, missionId } = body
		if (state.releases.some((each) => each.classId === classId && each.missionId === missionId)) {
			throw new FakeRefusal(409, "already_released", "This mission was already sent to this class")
		}
		const dates = { opensAt: body.opensAt ?? new Date().toISOString(), dueAt: body.dueAt ?? null }
		requireOrderedDates(dates)
		const fields = { id: recordId, classId, missionId, sentBy: user.id, ...dates }
		const release = addRelease(state, fields)
		if (isReleaseOpen(release)) {
			const ids = { classId, missionId, releaseId: release.id }
			notifyAboutMission(request, "mission_released", ids, listMemberIds(state, classId, false))
			emit("mission:released", ids)
		} else {
			emit("mission:changed", { classId })
		}
		return release
	}),

	defineRoute("patch", "/releases/{release_id}", ({ state, path, body, emit }) => {
		const release = findRecord(state.releases, path.release_id, "mission")
		requireOrderedDates({ ...release, ...body })
		emit("mission:changed", { classId: release.classId })
		return Object.assign(release, body)
	}),

	defineRoute("delete", "/releases/{release_id}", ({ state, path, emit }) => {
		const release = findRecord(state.releases, path.release_id, "mission")
		if (state.submissions.some(({ releaseId }) => releaseId === release.id)) {
			throw new FakeRefusal(409, "in_use", "Students have already sent work for this mission")
		}
		state.releases = state.releases.filter((each) => each !== release)
		findRecord(state.missions, release.missionId, "mission").releaseCount -= 1
		emit("mission:changed", { classId: release.classId })
	}),
]
