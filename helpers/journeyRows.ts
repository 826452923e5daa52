import type { Schemas } from "../types/records"
import type { MissionStatus } from "./studentMissions"

type JourneyValue = Schemas["JourneyValue"]

/** The repeating horizontal positions of the nodes, as fractions of the path's width. */
const NODE_POSITIONS = [0.28, 0.68, 0.22, 0.66, 0.33, 0.75]

export interface MissionNode {
	kind: "mission"
	status: MissionStatus
	mission: Schemas["JourneyMission"]
}

type PathNode =
	MissionNode | { kind: "comingSoon" } | { kind: "patch"; patch: Schemas["PatchProgress"] }

/** The part of the path between a node and its neighbour at `position`. */
export interface PathSegment {
	position: number
	isUnlocked: boolean
}

export interface NodeRow {
	type: "node"
	key: string
	value: JourneyValue
	node: PathNode
	position: number
	incomingSegment: PathSegment | undefined
	outgoingSegment: PathSegment | undefined
}

export type JourneyRow = NodeRow | { type: "header"; key: string; value: JourneyValue }

function getNodePosition(index: number): number {
	return NODE_POSITIONS[index % NODE_POSITIONS.length] ?? 0.5
}

function isNodeUnlocked(node: PathNode): boolean {
	return node.kind === "patch" ? node.patch.awardedAt !== null : node.kind === "mission"
}

/** A patch follows mission number `ruleMissionsApproved`, or the last mission if there are fewer. */
function listPathNodes(
	{ nodes, patches }: JourneyValue,
	statusesByMissionId: Map<string, MissionStatus>,
): PathNode[] {
	const missionEntries = nodes.map(({ status, mission }, index) => {
		const node: PathNode =
			mission && status !== "coming_soon"
				? { kind: "mission", mission, status: statusesByMissionId.get(mission.id) ?? status }
				: { kind: "comingSoon" }
		return { order: index + 1, node }
	})
	const patchEntries = patches.map((patch) => {
		const node: PathNode = { kind: "patch", patch }
		return { order: patch.ruleMissionsApproved + 0.5, node }
	})
	return [...missionEntries, ...patchEntries]
		.sort((first, second) => first.order - second.order)
		.map(({ node }) => node)
}

function createNodeRows(value: JourneyValue, nodes: PathNode[]): NodeRow[] {
	function createSegment(node: PathNode, neighbourIndex: number): PathSegment | undefined {
		const neighbour = nodes[neighbourIndex]
		if (!neighbour) return undefined
		const isUnlocked = isNodeUnlocked(node) && isNodeUnlocked(neighbour)
		return { position: getNodePosition(neighbourIndex), isUnlocked }
	}

	return nodes.map((node, index) => ({
		type: "node",
		key: `${value.valueId}/${index}`,
		value,
		node,
		position: getNodePosition(index),
		incomingSegment: createSegment(node, index - 1),
		outgoingSegment: createSegment(node, index + 1),
	}))
}

/** Flattens the journey into list rows. `statusesByMissionId` overrides the nodes' statuses. */
export function createJourneyRows(
	values: JourneyValue[],
	statusesByMissionId: Map<string, MissionStatus>,
): JourneyRow[] {
	return values
		.filter(({ nodes }) => nodes.length > 0)
		.flatMap((value) => [
			{ type: "header", key: value.valueId, value } as const,
			...createNodeRows(value, listPathNodes(value, statusesByMissionId)),
		])
}

function getMissionNode(row: JourneyRow): MissionNode | undefined {
	return row.type === "node" && row.node.kind === "mission" ? row.node : undefined
}

/** The index of the open mission that is due first, or -1. Path order breaks a tie. */
export function findNextMissionIndex(rows: JourneyRow[]): number {
	const dueTimes = rows.map(getMissionNode).map((node) => {
		if (node?.status !== "available") return Infinity
		return node.mission.dueAt ? Date.parse(node.mission.dueAt) : Number.MAX_SAFE_INTEGER
	})
	const earliestTime = Math.min(...dueTimes)
	return earliestTime === Infinity ? -1 : dueTimes.indexOf(earliestTime)
}

/** How many nodes fit under a value's header on a small phone. */
const VISIBLE_NODE_COUNT = 2

/**
 * Centres the row at `index`. A row near its header aligns that header to the top instead, since
 * the previous value's header would be pinned above it.
 */
export function getScrollTarget(
	rows: Pick<JourneyRow, "type">[],
	index: number,
): { index: number; viewPosition: number } {
	const headerIndex = rows.findLastIndex(
		({ type }, rowIndex) => type === "header" && rowIndex <= index,
	)
	return index - headerIndex <= VISIBLE_NODE_COUNT
		? { index: Math.max(0, headerIndex), viewPosition: 0 }
		: { index, viewPosition: 0.5 }
}

/** The index of the last finished mission of the value, or else of its header, or else -1. */
export function findValueProgressIndex(rows: JourneyRow[], valueId: string): number {
	return rows.findLastIndex(
		(row) =>
			row.value.valueId === valueId &&
			(row.type === "header" || getMissionNode(row)?.status === "done"),
	)
}
