import { addMission, addPatch, addValue, toValueSummary } from "../missionRecords"
import { listValueMissions, listValues, refreshProgress } from "../progress"
import { createSinglePage, defineRoute, FakeRefusal, findRecord, requireUnused } from "../route"
import type { FakeState } from "../state"

/** Recomputes the counts and the embedded values after a write. */
function refreshJourney(state: FakeState): void {
	for (const value of state.values) {
		const missions = listValueMissions(state, value.id)
		const patches = state.patches.filter(({ valueId }) => valueId === value.id)
		value.missionCount = missions.length
		value.patchCount = patches.length
		for (const record of [...missions, ...patches]) record.value = toValueSummary(value)
		for (const patch of patches) patch.valueMissionCount = missions.length
	}
	refreshProgress(state)
}

function updateRecord<Item extends object>(
	state: FakeState,
	item: Item,
	body: Partial<Item>,
): Item {
	Object.assign(item, body)
	refreshJourney(state)
	return item
}

function requireCompleteOrder(records: { id: string }[], ids: string[]): void {
	if (records.length === ids.length && records.every(({ id }) => ids.includes(id))) return
	throw new FakeRefusal(409, "stale_order", "The list has changed. Try again.")
}

export const JOURNEY_ADMIN_ROUTES = [
	defineRoute("get", "/values", ({ state }) => createSinglePage(listValues(state))),

	defineRoute("post", "/values", ({ state, body: { name, description = "", icon, accentColor } }) =>
		addValue(state, {
			name,
			description,
			icon: icon ?? "heart",
			accentColor: accentColor ?? "rose",
		}),
	),

	defineRoute("put", "/values/order", ({ state, body }) => {
		requireCompleteOrder(state.values, body.ids)
		for (const value of state.values) value.order = body.ids.indexOf(value.id)
		return createSinglePage(listValues(state))
	}),

	defineRoute("patch", "/values/{value_id}", ({ state, path, body }) =>
		updateRecord(state, findRecord(state.values, path.value_id, "value"), body),
	),

	defineRoute("delete", "/values/{value_id}", ({ state, path }) => {
		const value = findRecord(state.values, path.value_id, "value")
		requireUnused(value.missionCount, "mission")
		requireUnused(value.patchCount, "patch", "patches")
		state.values = state.values.filter((other) => other !== value)
		refreshJourney(state)
	}),

	defineRoute("put", "/values/{value_id}/mission-order", ({ state, path, body }) => {
		const { id: valueId } = findRecord(state.values, path.value_id, "value")
		const missions = listValueMissions(state, valueId)
		requireCompleteOrder(missions, body.ids)
		for (const mission of missions) mission.stageOrder = body.ids.indexOf(mission.id)
		return createSinglePage(listValueMissions(state, valueId))
	}),

	defineRoute("get", "/missions", ({ state }) =>
		createSinglePage(listValues(state).flatMap(({ id }) => listValueMissions(state, id))),
	),

	defineRoute("post", "/missions", ({ state, body: { stageOrder: _, ...fields } }) =>
		addMission(state, fields),
	),

	defineRoute("patch", "/missions/{mission_id}", ({ state, path, body }) =>
		updateRecord(state, findRecord(state.missions, path.mission_id, "mission"), body),
	),

	defineRoute("delete", "/missions/{mission_id}", ({ state, path }) => {
		const mission = findRecord(state.missions, path.mission_id, "mission")
		requireUnused(mission.releaseCount, "class", "classes")
		state.missions = state.missions.filter((other) => other !== mission)
		refreshJourney(state)
	}),

	defineRoute("get", "/patches", ({ state }) => createSinglePage(state.patches)),

	defineRoute("post", "/patches", ({ state, body: { icon, ...fields } }) =>
		addPatch(state, icon ? { ...fields, icon } : fields),
	),

	defineRoute("patch", "/patches/{patch_id}", ({ state, path, body }) =>
		updateRecord(state, findRecord(state.patches, path.patch_id, "patch"), body),
	),

	defineRoute("delete", "/patches/{patch_id}", ({ state, path }) => {
		state.patches = state.patches.filter(({ id }) => id !== path.patch_id)
		refreshJourney(state)
	}),
]
